import { buildMove, MOVE_ID } from '../dev/samples/recordBuilders';
import { runQuery } from '../dev/server/postgres';
import { generateJpeg } from '../dev/server/simulatedUser';
import { runBeforeNextRequest, runDuringNextRequest } from './support/faults';
import { addPhoto, BOX, deleteRecord, getSyncStatus, updateBox } from './support/records';
import { setUpDevices, syncInOrder } from './support/setUpDevices';

const { getServer, createSyncedPair, addDevice } = setUpDevices({ photoBytesPerUser: 5000 });

let deviceA;
let deviceB;

beforeEach(async () => {
  [deviceA, deviceB] = await createSyncedPair({ move: [buildMove()], box: [BOX] });
});
afterEach(() => jest.restoreAllMocks());

it('stores a photo on the other device byte for byte', async () => {
  const jpegBytes = await addPhoto(deviceA, 'photo-1');

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.app.photoStorage.readPhoto('photo-1', 'full')).toEqual(jpegBytes);
});

it('uploads no photo before its record', async () => {
  runDuringNextRequest(deviceA, 'syncChanges', () => addPhoto(deviceA, 'photo-1'));

  await deviceA.syncAll();

  const result = await deviceA.app.transport.downloadPhoto('photo-1');
  expect(result.failure.kind).toBe('notFound');
});

it('uploads a photo once, and never from a device that downloaded it', async () => {
  await addPhoto(deviceA, 'photo-1');
  await syncInOrder(deviceA, deviceB);
  await deviceA.restartApp();
  const uploadSpies = [deviceA, deviceB].map(({ app }) => jest.spyOn(app.transport, 'uploadPhoto'));

  await syncInOrder(deviceA, deviceB);

  expect(uploadSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it('reports upload progress', async () => {
  await addPhoto(deviceA, 'photo-1');
  await addPhoto(deviceA, 'photo-2');
  const updates = [];
  deviceA.app.engine.statusStore.subscribeToChanges(() =>
    updates.push(getSyncStatus(deviceA).photoProgress),
  );

  await deviceA.syncAll();

  expect(updates).toEqual([
    { direction: 'upload', completedCount: 0, totalCount: 2 },
    { direction: 'upload', completedCount: 1, totalCount: 2 },
    null,
  ]);
});

it('pushes an edit while an upload is in progress', async () => {
  await addPhoto(deviceA, 'photo-1');
  runDuringNextRequest(deviceA, 'uploadPhoto', async () => {
    await updateBox(deviceA, { notes: 'during the upload' });
    await deviceA.app.engine.retryAll();
    await deviceB.syncAll();
  });

  await deviceA.syncAll();

  expect(await deviceB.readRecords('box')).toMatchObject([{ notes: 'during the upload' }]);
});

it('keeps a photo deleted when its upload finishes afterwards', async () => {
  await addPhoto(deviceA, 'photo-1');
  runDuringNextRequest(deviceA, 'uploadPhoto', () => deleteRecord(deviceA, 'boxPhoto', 'photo-1'));

  await syncInOrder(deviceA, deviceA, deviceB);

  expect(await deviceA.readRecords('boxPhoto')).toEqual([]);
  expect(await deviceB.readRecords('boxPhoto')).toEqual([]);
});

describe.each([
  ['box', BOX.id],
  ['move', MOVE_ID],
])('the photo of a deleted %s', (recordType, id) => {
  beforeEach(async () => {
    await addPhoto(deviceA, 'photo-1');
    await deleteRecord(deviceA, recordType, id);
    await syncInOrder(deviceA, deviceB);
  });

  it('is not transferred', async () => {
    expect(await deviceB.app.photoStorage.listPhotoIds()).toEqual([]);
  });

  it('is transferred after an Undo', async () => {
    await deviceA.runWrite((writer) => writer.restoreRecord(recordType, id));

    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.app.photoStorage.listPhotoIds()).toEqual(['photo-1']);
  });
});

describe('a photo whose record arrives before its file', () => {
  beforeEach(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await addPhoto(deviceA, 'photo-1');
    runBeforeNextRequest(deviceA, 'uploadPhoto', () => deviceB.syncAll());
    await deviceA.syncAll();
  });

  it('is not requested again at once', async () => {
    await deviceB.syncAll();

    expect(await deviceB.readBacklog()).toMatchObject({ pendingPhotoCount: 1 });
  });

  it('is downloaded after the retry delay', async () => {
    Date.now.mockReturnValue(Date.now() + 2000);

    await deviceB.syncAll();

    expect(await deviceB.app.photoStorage.listPhotoIds()).toEqual(['photo-1']);
  });
});

it.each([
  ['tooLarge', generateJpeg(2 * 1024 * 1024 + 1)],
  ['invalid', Buffer.from('GIF89a')],
])('reports a photo as %s and uploads the next one', async (reason, content) => {
  await addPhoto(deviceA, 'photo-1', content);
  await addPhoto(deviceA, 'photo-2');

  await syncInOrder(deviceA, deviceB);

  expect((await deviceA.readBacklog()).rejectedPhotoGroups).toEqual([{ reason, photoCount: 1 }]);
  expect(await deviceB.app.photoStorage.listPhotoIds()).toEqual(['photo-2']);
});

it('stops uploading when the photo storage is full', async () => {
  for (const photoId of ['a', 'b', 'c', 'd']) await addPhoto(deviceA, photoId, generateJpeg(3000));
  const uploadSpy = jest.spyOn(deviceA.app.transport, 'uploadPhoto');

  await deviceA.syncAll();

  expect(uploadSpy).toHaveBeenCalledTimes(2);
  expect(await deviceA.readBacklog()).toMatchObject({
    rejectedPhotoGroups: [{ reason: 'accountFull', photoCount: 3 }],
  });
});

it('treats an undecodable download as missing, not as a failed sync', async () => {
  await addPhoto(deviceA, 'photo-1');
  deviceB.services.photoFileSystem.setFailure('unreadableImage');

  await syncInOrder(deviceA, deviceB);

  expect(getSyncStatus(deviceB).photoFailure).toBeNull();
  expect(await deviceB.readBacklog()).toMatchObject({ pendingPhotoCount: 1 });
});

it('downloads a lost file again at the next launch', async () => {
  await addPhoto(deviceA, 'photo-1');
  await deviceA.syncAll();
  await deviceA.app.photoStorage.deletePhoto('photo-1');

  await deviceA.restartApp();
  await deviceA.syncAll();

  expect(await deviceA.app.photoStorage.listPhotoIds()).toEqual(['photo-1']);
});

it('uploads a photo again when an edit restores its box after the server has freed it', async () => {
  await addPhoto(deviceA, 'photo-1');
  await syncInOrder(deviceA, deviceB);
  await deleteRecord(deviceA, 'box', BOX.id);
  await deviceA.syncAll();
  await runQuery(getServer().databaseUrl, 'delete from photos');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * 86_400_000);

  await updateBox(deviceB, { notes: 'still needed' });
  await deviceB.syncAll();

  expect(await (await addDevice(deviceB)).app.photoStorage.listPhotoIds()).toEqual(['photo-1']);
});
