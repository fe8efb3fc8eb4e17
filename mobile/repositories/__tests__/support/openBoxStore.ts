import { buildBox, buildRoom, MOVE_ID } from '../../../../dev/samples/recordBuilders';
import { seedRecords } from '../../../../dev/samples/seedRecords';
import { searchBoxes } from '../../boxSearch';
import { openTestStore } from '../openTestStore';

export const KITCHEN = buildRoom({ id: 'kitchen', name: 'Kitchen' });
export const BEDROOM = buildRoom({ id: 'bedroom', name: 'Bedroom', sortIndex: 1 });

/** Returns a box in the kitchen with the id `box-<number>`. */
export function buildNumberedBox(number, overrides = {}) {
  return buildBox({ id: `box-${number}`, number, roomId: KITCHEN.id, ...overrides });
}

export async function openBoxStore(boxes, otherRecords = {}) {
  const store = await openTestStore({ room: [KITCHEN, BEDROOM], box: boxes, ...otherRecords });
  const { recordStore } = store;

  const runSearch = (query, overrides = {}) =>
    recordStore.runQuery((database) =>
      searchBoxes(database, { moveId: MOVE_ID, roomId: null, query, limit: 50, ...overrides }),
    );
  return {
    ...store,
    runSearch,
    findBoxIds: async (query, overrides = {}) =>
      (await runSearch(query, overrides)).matches.map(({ boxId }) => boxId),
    /** Stores rows in one batch, as sync does. */
    saveRecords: (recordSet) => seedRecords(recordStore, recordSet),
  };
}
