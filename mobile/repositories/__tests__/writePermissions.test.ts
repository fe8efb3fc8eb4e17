import times from 'lodash/times';
import {
  buildBox,
  buildBoxStatus,
  buildCost,
  buildCustomTask,
  buildMetadata,
  buildMove,
  buildRoom,
  MOVE_ID,
} from '../../../dev/samples/recordBuilders';
import { openTestStore } from './openTestStore';

const FREE = { isPremium: false, activeMoveId: MOVE_ID };
const PREMIUM = { isPremium: true, activeMoveId: MOVE_ID };
const INACTIVE_MOVE_ID = 'move-2';
const TWO_MOVES = [buildMove(), buildMove({ id: INACTIVE_MOVE_ID })];

const buildKitchenBox = (overrides) => buildBox({ roomId: 'kitchen', ...overrides });
const buildTemplateTask = (overrides) => buildCustomTask({ templateKey: 'key', ...overrides });
const buildChatMessage = () => ({ ...buildMetadata('message'), role: 'user', text: 'Hello' });

function createRecord(writer, recordType, { id, updatedAt, deleted, ...data }) {
  return writer.createRecord(recordType, id, data);
}

describe.each([
  {
    recordType: 'box',
    limit: 20,
    feature: 'boxes',
    buildRecord: buildKitchenBox,
    edits: { notes: 'Heavy' },
  },
  {
    recordType: 'cost',
    limit: 10,
    feature: 'costs',
    buildRecord: buildCost,
    edits: { paidCents: 500 },
  },
  {
    recordType: 'task',
    limit: 5,
    feature: 'customTasks',
    buildRecord: buildCustomTask,
    edits: { done: true },
  },
])('the free limit of $limit $feature', ({ recordType, limit, feature, buildRecord, edits }) => {
  const buildRecords = (count, overrides) => times(count, () => buildRecord(overrides));
  const addRecord = (writer) => createRecord(writer, recordType, buildRecord());

  it('permits the last free record', async () => {
    const store = await openTestStore({ [recordType]: buildRecords(limit - 1) }, FREE);

    await store.runWrite(addRecord);

    expect(await store.readRecords(recordType)).toHaveLength(limit);
  });

  it('refuses the next record', async () => {
    const store = await openTestStore({ [recordType]: buildRecords(limit) }, FREE);

    await expect(store.runWrite(addRecord)).rejects.toMatchObject({ feature });
  });

  it('holds for two concurrent writes', async () => {
    const store = await openTestStore({ [recordType]: buildRecords(limit - 1) }, FREE);

    await Promise.allSettled([store.runWrite(addRecord), store.runWrite(addRecord)]);

    expect(await store.readRecords(recordType)).toHaveLength(limit);
  });

  it.each([
    ['deleted records', { deleted: true }, FREE],
    ['records of another move', { moveId: INACTIVE_MOVE_ID }, FREE],
    ['records of a premium user', {}, PREMIUM],
  ])('ignores %s', async (_, overrides, permissions) => {
    const store = await openTestStore(
      { [recordType]: buildRecords(limit, overrides) },
      permissions,
    );

    await expect(store.runWrite(addRecord)).resolves.toMatchObject({ deleted: false });
  });

  it('permits an edit above the limit', async () => {
    const records = buildRecords(limit + 3);
    const store = await openTestStore({ [recordType]: records }, FREE);

    const write = store.runWrite((writer) => writer.updateRecord(recordType, records[0].id, edits));

    await expect(write).resolves.toMatchObject(edits);
  });

  it('refuses to restore a record at the limit', async () => {
    const record = buildRecord({ deleted: true });
    const store = await openTestStore({ [recordType]: [record, ...buildRecords(limit)] }, FREE);

    const write = store.runWrite((writer) => writer.restoreRecord(recordType, record.id));

    await expect(write).rejects.toMatchObject({ feature });
  });
});

describe.each([
  ['a second move', 'moves', 'move', buildMove({ id: 'move-3' })],
  ['a box status', 'moveDay', 'boxStatus', buildBoxStatus(buildKitchenBox(), 'loaded')],
  ['a chat message', 'assistant', 'chatMessage', buildChatMessage()],
  ['new home progress', 'newHome', 'task', buildTemplateTask({ list: 'newHome' })],
  ['a custom new home task', 'newHome', 'task', buildCustomTask({ list: 'newHome' })],
  ['a room in an inactive move', 'inactiveMove', 'room', buildRoom({ moveId: INACTIVE_MOVE_ID })],
])('creating %s', (_, feature, recordType, record) => {
  const addRecord = (writer) => createRecord(writer, recordType, record);

  it(`is refused with feature "${feature}" without premium`, async () => {
    const store = await openTestStore({}, FREE);

    await expect(store.runWrite(addRecord)).rejects.toMatchObject({ feature });
  });

  it('is permitted with premium', async () => {
    const store = await openTestStore({}, PREMIUM);

    await expect(store.runWrite(addRecord)).resolves.toMatchObject({ id: record.id });
  });
});

describe('an inactive move without premium', () => {
  const cost = buildCost({ moveId: INACTIVE_MOVE_ID });

  it.each([
    ['a rename', (writer) => writer.updateRecord('move', INACTIVE_MOVE_ID, { name: 'Oak Lane' })],
    ['a record edit', (writer) => writer.updateRecord('cost', cost.id, { paidCents: 500 })],
    ['a record deletion', (writer) => writer.deleteRecord('cost', cost.id)],
  ])('refuses %s', async (_, operation) => {
    const store = await openTestStore({ move: TWO_MOVES, cost: [cost] }, FREE);

    await expect(store.runWrite(operation)).rejects.toMatchObject({ feature: 'inactiveMove' });
  });

  it('can be deleted', async () => {
    const store = await openTestStore({ move: TWO_MOVES }, FREE);

    await store.runWrite((writer) => writer.deleteRecord('move', INACTIVE_MOVE_ID));

    expect(await store.readRecords('move')).toHaveLength(1);
  });
});

describe('move types without premium', () => {
  async function createFirstMove(moveType) {
    const store = await openTestStore({ move: [] }, { ...FREE, activeMoveId: null });
    return store.runWrite((writer) => createRecord(writer, 'move', buildMove({ moveType })));
  }

  it.each(['apartment', 'house'])('permits a first move of type %s', async (moveType) => {
    await expect(createFirstMove(moveType)).resolves.toMatchObject({ moveType });
  });

  it.each(['longDistance', 'college', 'downsizing', 'military'])(
    'refuses a first move of type %s',
    async (moveType) => {
      await expect(createFirstMove(moveType)).rejects.toMatchObject({ feature: 'moveTypes' });
    },
  );

  it('refuses a change to a premium type', async () => {
    const store = await openTestStore({}, FREE);

    const write = store.runWrite((writer) =>
      writer.updateRecord('move', MOVE_ID, { moveType: 'college' }),
    );

    await expect(write).rejects.toMatchObject({ feature: 'moveTypes' });
  });

  it.each([
    ['a rename', (writer) => writer.updateRecord('move', MOVE_ID, { name: 'Oak Lane' })],
    ['checklist progress', (writer) => createRecord(writer, 'task', buildTemplateTask())],
  ])('permits %s in an existing move of a premium type', async (_, operation) => {
    const store = await openTestStore({ move: [buildMove({ moveType: 'military' })] }, FREE);

    await expect(store.runWrite(operation)).resolves.toMatchObject({ deleted: false });
  });
});
