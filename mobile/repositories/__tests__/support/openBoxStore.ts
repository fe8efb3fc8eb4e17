import { createNodeDatabaseDriver } from '../../../../dev/fakes/nodeDatabaseDriver';
import { buildBox, buildRoom, MOVE_ID } from '../../../../dev/samples/recordBuilders';
import { seedRecords } from '../../../../dev/samples/seedRecords';
import { searchBoxes } from '../../boxSearch';
import { listRecords } from '../../recordQueries';
import { openRecordStore } from '../../recordStore';
import { RecordWriter } from '../../recordWriter';

export const KITCHEN = buildRoom({ id: 'kitchen', name: 'Kitchen' });
export const BEDROOM = buildRoom({ id: 'bedroom', name: 'Bedroom', sortIndex: 1 });

/** Returns a box in the kitchen with the id `box-<number>`. */
export function buildNumberedBox(number, overrides = {}) {
  return buildBox({ id: `box-${number}`, number, roomId: KITCHEN.id, ...overrides });
}

export async function openBoxStore(boxes, otherRecords = {}) {
  const recordStore = await openRecordStore(await createNodeDatabaseDriver().openDatabase('test'));
  await seedRecords(recordStore, { room: [KITCHEN, BEDROOM], box: boxes, ...otherRecords });

  const runSearch = (query, overrides = {}) =>
    recordStore.runQuery((database) =>
      searchBoxes(database, { moveId: MOVE_ID, roomId: null, query, limit: 50, ...overrides }),
    );
  return {
    runSearch,
    findBoxIds: async (query, overrides = {}) =>
      (await runSearch(query, overrides)).matches.map(({ boxId }) => boxId),
    /** Stores rows in one batch, as sync does. */
    saveRecords: (recordSet) => seedRecords(recordStore, recordSet),
    runWrite: (operation) =>
      recordStore.runTransaction((transaction) =>
        operation(
          new RecordWriter(transaction, { isPremium: true, activeMoveId: MOVE_ID }, new Date()),
        ),
      ),
    readRecords: (recordType) =>
      recordStore.runQuery((database) => listRecords(database, recordType)),
  };
}
