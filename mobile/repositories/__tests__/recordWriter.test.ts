import { buildCost, MOVE_ID } from '../../../dev/samples/recordBuilders';
import { records } from '../schema';
import { openTestStore } from './openTestStore';

it('marks an edited record as pending', async () => {
  const { recordStore, runWrite } = await openTestStore();
  await recordStore.runQuery((database) => database.update(records).set({ pending: false }));

  await runWrite((writer) => writer.updateRecord('move', MOVE_ID, { name: 'Oak Lane' }));

  expect(await recordStore.runQuery((database) => database.select().from(records))).toMatchObject([
    { pending: true },
  ]);
});

it('keeps updatedAt when an edit changes nothing', async () => {
  const { runWrite } = await openTestStore();

  const move = await runWrite((writer) =>
    writer.updateRecord('move', MOVE_ID, { name: 'Maple Street' }),
  );

  expect(move.updatedAt).toBe('2026-01-01T00:00:00.000Z');
});

it('keeps fields from a newer app version through an edit', async () => {
  const cost = buildCost({ futureField: 7 });
  const { runWrite, readRecords } = await openTestStore({ cost: [cost] });

  await runWrite((writer) => writer.updateRecord('cost', cost.id, { paidCents: 100 }));

  expect(await readRecords('cost')).toMatchObject([{ paidCents: 100, futureField: 7 }]);
});

it('keeps a deleted record as a tombstone', async () => {
  const { runWrite, readRecords } = await openTestStore();

  await runWrite((writer) => writer.deleteRecord('move', MOVE_ID));

  expect(await readRecords('move', { includeDeleted: true })).toMatchObject([{ deleted: true }]);
});

it('hides a failing transaction from a concurrent query', async () => {
  const { runWrite, readRecords } = await openTestStore();

  const [, query] = await Promise.allSettled([
    runWrite(async (writer) => {
      await writer.updateRecord('move', MOVE_ID, { name: 'Oak Lane' });
      await writer.getRecord('cost', 'missing');
    }),
    readRecords('move'),
  ]);

  expect(query.value).toMatchObject([{ name: 'Maple Street' }]);
});

describe('restoreRecords without premium', () => {
  async function restoreCost(liveCount, countBeforeDelete) {
    const cost = [
      buildCost({ id: 'deleted', deleted: true }),
      ...Array.from({ length: liveCount }, () => buildCost()),
    ];
    const store = await openTestStore({ cost }, { isPremium: false, activeMoveId: MOVE_ID });
    await store.runWrite((writer) => writer.restoreRecords('cost', ['deleted'], countBeforeDelete));
    return store.readRecords('cost');
  }

  it('restores above the free limit when nothing was added since the delete', async () => {
    expect(await restoreCost(14, 15)).toHaveLength(15);
  });

  it('applies the free limit when a record was added since the delete', async () => {
    await expect(restoreCost(10, 10)).rejects.toMatchObject({ feature: 'costs' });
  });
});
