import { generateEmail } from '../../dev/server/generateEmail';
import { DAY_MS, HOUR_MS } from '../time';
import { buildChange, buildJpeg, LATER } from './support/fixtures';
import { setUpApi } from './support/setUpApi';

const MOVE = buildChange({ recordType: 'move', id: 'move-1', data: {} });
const BOX = buildChange();
const PHOTO = buildChange({
  recordType: 'boxPhoto',
  id: 'photo-1',
  data: { moveId: 'move-1', boxId: 'box-1' },
});

const api = setUpApi();

/** An instance runs the cleanup when it starts, and awaits it when it closes. */
async function runCleanupAfter(durationMs) {
  api.advanceClock(durationMs);
  const instance = await api.server.startInstance();
  await instance.close();
}

async function createClientWithPhoto(changes = [MOVE, BOX, PHOTO]) {
  const client = await api.signIn();
  await client.syncChanges(changes);
  await client.sendRequest('PUT /photos/photo-1', buildJpeg());
  return client;
}

function deleteRecord(client, change) {
  return client.syncChanges([{ ...change, deleted: true }]);
}

async function getPhotoStatus(client) {
  return (await client.sendRequest('GET /photos/photo-1')).status;
}

describe.each([MOVE, BOX, PHOTO])('the photo of a deleted $recordType', (change) => {
  it('is kept for 29 days, regardless of updatedAt and the upload time', async () => {
    const client = await createClientWithPhoto();
    api.advanceClock(60 * DAY_MS);
    await deleteRecord(client, change);

    await runCleanupAfter(29 * DAY_MS);

    expect(await getPhotoStatus(client)).toBe(200);
  });

  it('is deleted after 30 days for that user only', async () => {
    const [client, otherClient] = [await createClientWithPhoto(), await createClientWithPhoto()];
    await deleteRecord(client, change);

    await runCleanupAfter(30 * DAY_MS);

    expect(await getPhotoStatus(client)).toBe(404);
    expect(await getPhotoStatus(otherClient)).toBe(200);
  });

  it('is kept when the record is restored', async () => {
    const client = await createClientWithPhoto();
    await deleteRecord(client, change);
    await client.syncChanges([{ ...change, updatedAt: LATER }]);

    await runCleanupAfter(60 * DAY_MS);

    expect(await getPhotoStatus(client)).toBe(200);
  });
});

it.each([
  ['keeps a photo whose box has not arrived', [PHOTO], 200],
  [
    'keeps a photo whose boxStatus is deleted',
    [BOX, PHOTO, { ...BOX, recordType: 'boxStatus', deleted: true }],
    200,
  ],
  ['deletes a photo that has no record', [], 404],
])('%s after 30 days', async (_title, changes, expectedStatus) => {
  const client = await createClientWithPhoto(changes);

  await runCleanupAfter(30 * DAY_MS);

  expect(await getPhotoStatus(client)).toBe(expectedStatus);
});

it.each([
  ['sign_in_codes', HOUR_MS],
  ['rate_limits', HOUR_MS],
  ['sessions', 365 * DAY_MS],
  ['pushes', 365 * DAY_MS],
])('deletes the expired rows of %s', async (table, durationMs) => {
  await createClientWithPhoto();
  await api.sendRequest('POST /auth/code', { body: { email: generateEmail() } });

  await runCleanupAfter(durationMs);

  expect(await api.runQuery(`select * from ${table}`)).toEqual([]);
});
