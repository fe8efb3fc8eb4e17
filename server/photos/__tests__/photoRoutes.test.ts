import { UNLIMITED_SIGN_INS } from '../../../dev/server/startTestServer';
import { buildJpeg, countParallelStatuses } from '../../__tests__/support/fixtures';
import { setUpApi } from '../../__tests__/support/setUpApi';

const MEGABYTE = 1024 * 1024;

const api = setUpApi({ limits: { ...UNLIMITED_SIGN_INS, photoBytesPerUser: 3 * MEGABYTE } });
let client;

beforeEach(async () => {
  client = await api.signIn();
});

it('returns the id of an uploaded photo', async () => {
  const response = await client.sendRequest('PUT /photos/photo-1', buildJpeg(2 * MEGABYTE));

  expect(response).toMatchObject({ status: 200, body: { id: 'photo-1' } });
});

it('serves the uploaded bytes as an uncacheable JPEG', async () => {
  await client.sendRequest('PUT /photos/photo-1', buildJpeg());

  const { body, headers } = await client.sendRequest('GET /photos/photo-1');

  expect(body).toEqual(buildJpeg());
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });
});

it('lists only the photos of the requesting user', async () => {
  await client.sendRequest('PUT /photos/photo-1', buildJpeg());
  await (await api.signIn()).sendRequest('PUT /photos/photo-2', buildJpeg());

  const response = await client.sendRequest('GET /photos');

  expect(response.body).toEqual({ ids: ['photo-1'] });
});

it('does not serve the photo of another user', async () => {
  await (await api.signIn()).sendRequest('PUT /photos/photo-1', buildJpeg());

  const response = await client.sendRequest('GET /photos/photo-1');

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('does not let another user overwrite a photo with the same id', async () => {
  await client.sendRequest('PUT /photos/photo-1', buildJpeg(100));

  await (await api.signIn()).sendRequest('PUT /photos/photo-1', buildJpeg(200));

  expect((await client.sendRequest('GET /photos/photo-1')).body).toHaveLength(100);
});

it.each([
  ['PNG bytes', Buffer.from('89504e470d0a1a0a', 'hex'), 415, 'unsupported_media_type'],
  ['an empty body', Buffer.alloc(0), 415, 'unsupported_media_type'],
  ['a JSON body', { photo: true }, 415, 'unsupported_media_type'],
  ['a JPEG over 2 MB', buildJpeg(2 * MEGABYTE + 1), 413, 'payload_too_large'],
])('rejects %s', async (_title, body, status, code) => {
  const response = await client.sendRequest('PUT /photos/photo-1', body);

  expect(response).toMatchObject({ status, body: { code } });
});

it('keeps the connection open so that the sender of an oversized photo can read the 413', async () => {
  const { status, headers } = await client.sendRequest(
    'PUT /photos/photo-1',
    buildJpeg(8 * MEGABYTE),
  );

  expect([status, headers.get('connection')]).toEqual([413, 'keep-alive']);
});

it('rejects an id that contains NUL', async () => {
  const response = await client.sendRequest('PUT /photos/a%00b', buildJpeg());

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

it('responds with storage_limit_reached past photoBytesPerUser', async () => {
  await client.sendRequest('PUT /photos/photo-1', buildJpeg(2 * MEGABYTE));

  const response = await client.sendRequest('PUT /photos/photo-2', buildJpeg(MEGABYTE + 1));

  expect(response).toMatchObject({ status: 413, body: { code: 'storage_limit_reached' } });
});

it('enforces photoBytesPerUser across parallel uploads', async () => {
  const statusCounts = await countParallelStatuses(6, (index) =>
    client.sendRequest(`PUT /photos/photo-${index}`, buildJpeg(MEGABYTE)),
  );

  expect(statusCounts).toEqual({ 200: 3, 413: 3 });
});

it('counts a repeated upload once', async () => {
  await client.sendRequest('PUT /photos/photo-1', buildJpeg(2 * MEGABYTE));

  const response = await client.sendRequest('PUT /photos/photo-1', buildJpeg(2 * MEGABYTE));

  expect(response.status).toBe(200);
});
