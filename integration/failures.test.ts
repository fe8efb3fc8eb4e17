import { createBackup, terminateConnections } from '../dev/server/databaseFaults';
import {
  dropNextRequest,
  dropNextResponse,
  runBeforeNextRequest,
  runDuringNextRequest,
} from './support/faults';
import { addPhoto, BOX, buildBoxes, getSyncStatus, updateBox } from './support/records';
import { setUpDevices, syncInOrder } from './support/setUpDevices';

const { getServer, createSyncedPair, addDevice } = setUpDevices();

afterEach(() => jest.restoreAllMocks());

describe('an edit during a push', () => {
  async function editDuringPush() {
    const [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
    await updateBox(deviceA, { notes: 'first' });
    runDuringNextRequest(deviceA, 'syncChanges', () => updateBox(deviceA, { notes: 'second' }));
    await deviceA.syncAll();
    return [deviceA, deviceB];
  }

  it('stays pending', async () => {
    const [deviceA] = await editDuringPush();

    expect(await deviceA.readBacklog()).toMatchObject({ pendingChangeCount: 1 });
  });

  it('arrives with the next sync', async () => {
    const [deviceA, deviceB] = await editDuringPush();

    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.readRecords('box')).toMatchObject([{ notes: 'second' }]);
  });
});

it('keeps an edit made while an older remote version is being pulled', async () => {
  const [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
  await updateBox(deviceA, { notes: 'older' });
  await deviceA.syncAll();
  runDuringNextRequest(deviceB, 'syncChanges', () => updateBox(deviceB, { notes: 'newer' }));

  await syncInOrder(deviceB, deviceB, deviceA);

  expect(await deviceA.readRecords('box')).toMatchObject([{ notes: 'newer' }]);
});

it('keeps the queue through an outage and a restart', async () => {
  const [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
  await updateBox(deviceA, { notes: 'offline' });
  dropNextRequest(deviceA);
  await deviceA.syncAll();

  await deviceA.restartApp();
  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.readRecords('box')).toMatchObject([{ notes: 'offline' }]);
});

it('creates one record from a push whose response is lost and its retry', async () => {
  const [deviceA, deviceB] = await createSyncedPair();
  await deviceA.seedRecords({ box: [BOX] });
  dropNextResponse(deviceA);

  await syncInOrder(deviceA, deviceA, deviceB);

  expect(await deviceB.readRecords('box')).toEqual([BOX]);
  expect(await deviceA.readBacklog()).toMatchObject({ pendingChangeCount: 0 });
});

it('skips nothing when devices push concurrently', async () => {
  const [deviceA, deviceB] = await createSyncedPair();
  const devices = [deviceA, deviceB, await addDevice(deviceA), await addDevice(deviceA)];

  await Promise.all(
    devices.map(async (device, deviceIndex) => {
      for (const box of buildBoxes(10)) {
        await device.seedRecords({ box: [{ ...box, id: `${deviceIndex}-${box.id}` }] });
        await device.syncAll();
      }
    }),
  );
  await syncInOrder(...devices);

  const boxLists = await Promise.all(devices.map((device) => device.readRecords('box')));
  expect(boxLists.map((boxes) => boxes.length)).toEqual([40, 40, 40, 40]);
});

it('recovers from a crash between applying rows and saving the cursor', async () => {
  const [deviceA, deviceB] = await createSyncedPair();
  await deviceA.seedRecords({ box: buildBoxes(2) });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(deviceB.services.settingsStorage, 'setItem').mockRejectedValueOnce(new Error('crash'));
  await syncInOrder(deviceA, deviceB);

  await deviceB.restartApp();
  await updateBox(deviceB, { notes: 'after the crash' });
  await syncInOrder(deviceB, deviceA);

  const expectedBoxes = [{ id: 'box-1', notes: 'after the crash' }, { id: 'box-2' }];
  expect(await deviceA.readRecords('box')).toMatchObject(expectedBoxes);
  expect(await deviceB.readRecords('box')).toMatchObject(expectedBoxes);
});

describe('a page that cannot be stored', () => {
  let deviceA;
  let deviceB;

  beforeEach(async () => {
    [deviceA, deviceB] = await createSyncedPair();
    await deviceA.seedRecords({ box: [BOX] });
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(deviceB.app.recordStore, 'runTransaction').mockRejectedValueOnce(new Error('full'));
    await syncInOrder(deviceA, deviceB);
  });

  it('is reported as a device failure', () => {
    expect(getSyncStatus(deviceB).recordFailure).toBe('device');
  });

  it('is pulled again', async () => {
    await deviceB.syncAll();

    expect(await deviceB.readRecords('box')).toEqual([BOX]);
  });
});

describe('a server restored from an older backup', () => {
  it('gets the missing records and photos again', async () => {
    const [deviceA] = await createSyncedPair({ box: [BOX] });
    const backup = await createBackup(getServer().databaseUrl);
    await updateBox(deviceA, { notes: 'after the backup' });
    await addPhoto(deviceA, 'photo-1');
    await deviceA.syncAll();

    await backup.restore();
    await deviceA.syncAll();

    const newDevice = await addDevice(deviceA);
    expect(await newDevice.readRecords('box')).toMatchObject([{ notes: 'after the backup' }]);
    expect(await newDevice.app.photoStorage.listPhotoIds()).toEqual(['photo-1']);
  });

  it('gets a photo again when only its upload was lost', async () => {
    const [deviceA] = await createSyncedPair({ box: [BOX] });
    await addPhoto(deviceA, 'photo-1');
    let backup;
    runBeforeNextRequest(deviceA, 'uploadPhoto', async () => {
      backup = await createBackup(getServer().databaseUrl);
    });
    await deviceA.syncAll();

    await backup.restore();
    await deviceA.restartApp();
    await deviceA.syncAll();

    expect(await (await addDevice(deviceA)).app.photoStorage.listPhotoIds()).toEqual(['photo-1']);
  });

  it('converges when another device has reused the lost version numbers', async () => {
    const [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
    const backup = await createBackup(getServer().databaseUrl);
    await deviceA.seedRecords({ box: [{ ...BOX, id: 'box-a' }] });
    await deviceA.syncAll();

    await backup.restore();
    await deviceB.seedRecords({ box: [{ ...BOX, id: 'box-b' }] });
    await syncInOrder(deviceB, deviceA, deviceB);

    expect(await deviceA.readRecords('box')).toHaveLength(3);
    expect(await deviceB.readRecords('box')).toHaveLength(3);
  });
});

it('syncs after the database has closed every connection', async () => {
  const [deviceA, deviceB] = await createSyncedPair({ box: [BOX] });
  await updateBox(deviceA, { notes: 'after the restart' });

  await terminateConnections(getServer().databaseUrl);
  await syncInOrder(deviceA, deviceA, deviceB);

  expect(await deviceB.readRecords('box')).toMatchObject([{ notes: 'after the restart' }]);
});
