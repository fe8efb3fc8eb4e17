import { buildMove } from '../dev/samples/recordBuilders';
import { buildSampleMove } from '../dev/samples/sampleMove';
import { quarantinedChanges } from '../mobile/repositories/syncSchema';
import { BOX, buildBoxes, updateBox } from './support/records';
import { setUpDevices, syncInOrder } from './support/setUpDevices';

const RECORD_LIMIT = 1100;

const { createSyncedPair } = setUpDevices({ recordsPerUser: RECORD_LIMIT });

it('copies every record of a move unchanged', async () => {
  const records = buildSampleMove();

  const [, deviceB] = await createSyncedPair(records);

  for (const [recordType, expectedRecords] of Object.entries(records)) {
    expect(await deviceB.readRecords(recordType)).toEqual(expectedRecords);
  }
});

it.each([
  ['a NUL character', 'before\u0000after'],
  ['a lone surrogate', 'before\ud83dafter'],
  ['emoji, quotes and a backslash', '🐢 "it’s" \\ \'); --'],
])('syncs a note with %s', async (_description, notes) => {
  const [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
  await updateBox(deviceA, { notes });

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.readRecords('box')).toMatchObject([{ notes }]);
});

describe('paging', () => {
  it('transfers more than 500 changes in one sync', async () => {
    const [, deviceB] = await createSyncedPair({ box: buildBoxes(1001) });

    expect(await deviceB.readRecords('box')).toHaveLength(1001);
  });

  it('transfers more than 2 MB in one sync', async () => {
    const [, deviceB] = await createSyncedPair({
      box: buildBoxes(30, { futureField: '箱'.repeat(30_000) }),
    });

    expect(await deviceB.readRecords('box')).toHaveLength(30);
  });
});

describe('a rejected change', () => {
  it.each([300_000, 3_000_000])('of %i bytes is reported and blocks no other', async (length) => {
    const oversizedBox = { ...BOX, futureField: 'x'.repeat(length) };

    const [deviceA, deviceB] = await createSyncedPair({
      box: [oversizedBox, { ...BOX, id: 'box-2' }],
    });

    expect(await deviceB.readRecords('box')).toMatchObject([{ id: 'box-2' }]);
    expect(await deviceA.readBacklog()).toMatchObject({
      pendingChangeCount: 0,
      rejectedRecords: [{ id: 'box-1', reason: 'tooLarge' }],
    });
  });

  it('is sent again after an edit', async () => {
    const [deviceA, deviceB] = await createSyncedPair({
      box: [{ ...BOX, futureField: 'x'.repeat(300_000) }],
    });

    await updateBox(deviceA, { futureField: 'short' });
    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.readRecords('box')).toMatchObject([{ futureField: 'short' }]);
    expect(await deviceA.readBacklog()).toMatchObject({ rejectedRecords: [] });
  });

  it('is reported when the account has reached its record limit', async () => {
    const [deviceA] = await createSyncedPair({ box: buildBoxes(RECORD_LIMIT + 1) });

    expect(await deviceA.readBacklog()).toMatchObject({
      rejectedRecords: [{ id: 'box-1101', reason: 'accountFull' }],
    });
  });
});

describe('a record from a newer app version', () => {
  it('keeps its unknown fields through an edit', async () => {
    const [deviceA, deviceB] = await createSyncedPair({ box: [{ ...BOX, weightGrams: 900 }] });

    await updateBox(deviceB, { notes: 'edited' });
    await syncInOrder(deviceB, deviceA);

    expect(await deviceA.readRecords('box')).toMatchObject([{ notes: 'edited', weightGrams: 900 }]);
  });

  it('is quarantined when invalid, without blocking the others', async () => {
    const [, deviceB] = await createSyncedPair({
      move: [buildMove({ moveType: 'international' })],
      box: [BOX],
    });

    expect(await deviceB.readRecords('move')).toEqual([]);
    expect(await deviceB.readRecords('box')).toEqual([BOX]);
    expect(await deviceB.readBacklog()).toMatchObject({ hasQuarantinedChanges: true });
  });

  it('is no longer reported once a valid version supersedes it', async () => {
    const [deviceA, deviceB] = await createSyncedPair({ box: [{ ...BOX, fragile: 'very' }] });

    await updateBox(deviceA, { fragile: true });
    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.readBacklog()).toMatchObject({ hasQuarantinedChanges: false });
  });

  it('leaves quarantine at the launch of a version that accepts it', async () => {
    const [device] = await createSyncedPair();
    const { id, updatedAt, deleted, ...data } = BOX;
    await device.app.recordStore.runQuery((database) =>
      database
        .insert(quarantinedChanges)
        .values({ recordType: 'box', id, updatedAt, deleted, data }),
    );

    await device.restartApp();
    await device.syncAll();

    expect(await device.readRecords('box')).toEqual([BOX]);
  });
});
