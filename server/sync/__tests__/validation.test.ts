import { buildChange, buildChanges, LATER } from '../../__tests__/support/fixtures';
import { setUpApi } from '../../__tests__/support/setUpApi';
import { UNLIMITED_SIGN_INS } from '../../../dev/server/startTestServer';

const api = setUpApi({ limits: { ...UNLIMITED_SIGN_INS, recordsPerUser: 3 } });
let client;

beforeEach(async () => {
  client = await api.signIn();
});

it.each([
  ['a NUL character', { data: { notes: 'a\u0000b', moveId: '\u0000' } }],
  ['a lone surrogate', { data: { notes: 'a\ud83d', boxId: '\ud83d' } }],
  ['SQL and array syntax', { id: `"},'\\NULL`, data: { notes: "'); drop table records; --" } }],
  ['unknown fields in their key order', { data: { zone: { b: [1.5, null], a: '📦' }, a: true } }],
  ['a composite id', { id: `${'a'.repeat(36)}:pack-room:${'b'.repeat(36)}` }],
])('round-trips %s', async (_title, overrides) => {
  const change = buildChange(overrides);

  await client.syncChanges([change]);

  expect(JSON.stringify(await client.pullChanges())).toBe(JSON.stringify([change]));
});

it.each([
  ['recordType is unknown', { recordType: 'user' }],
  ['id must be 1 to 200 printable characters', { id: '' }],
  ['id must be 1 to 200 printable characters', { id: 'a'.repeat(201) }],
  ['id must be 1 to 200 printable characters', { id: 'a\u0000' }],
  ['id must be 1 to 200 printable characters', { id: 'a\ud83d' }],
  ['updatedAt must be an ISO 8601 instant', { updatedAt: 1803895200000 }],
  ['updatedAt must be an ISO 8601 instant', { updatedAt: '2027-03-01T10:00:00' }],
  ['updatedAt must be an ISO 8601 instant', { updatedAt: '2027-02-30T10:00:00Z' }],
  ['updatedAt must be an ISO 8601 instant', { updatedAt: '2027-03-01T25:00:00Z' }],
  ['deleted must be a boolean', { deleted: 0 }],
  ['data must be a JSON object', { data: [] }],
  ['data must be a JSON object', { data: null }],
  [
    'data must be nested at most 32 levels deep',
    { data: { items: JSON.parse('['.repeat(32) + ']'.repeat(32)) } },
  ],
])('rejects only the invalid change: %s (%#)', async (message, overrides) => {
  const invalidChange = buildChange({ id: 'invalid', ...overrides });

  const response = await client.syncChanges([invalidChange, buildChange()]);

  const { recordType, id } = invalidChange;
  expect(response.rejectedChanges).toEqual([{ recordType, id, reason: 'invalid', message }]);
  expect(await client.pullChanges()).toEqual([buildChange()]);
});

it('rejects oversized data as tooLarge', async () => {
  const change = buildChange({ data: { notes: 'é'.repeat(140_000) } });

  const response = await client.syncChanges([change]);

  expect(response.rejectedChanges).toMatchObject([
    { reason: 'tooLarge', message: 'data must be at most 262144 bytes' },
  ]);
});

it('rejects a change that is not an object', async () => {
  const response = await client.syncChanges([null]);

  expect(response.rejectedChanges).toEqual([
    { recordType: '', id: '', reason: 'invalid', message: 'recordType is unknown' },
  ]);
});

it.each([
  [{ changes: [] }, 'cursor must be defined'],
  [{ cursor: 7, changes: [] }, 'cursor has the wrong type'],
  [{ cursor: null }, 'changes is a required field'],
  [{ cursor: null, changes: '[]' }, 'changes has the wrong type'],
])('responds to the body %j with 400', async (body, message) => {
  const response = await client.sendRequest('POST /sync', body);

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request', message } });
});

it.each([
  ['changes must have at most 500 items, received 501', buildChanges(501)],
  [
    'request body must be at most 2097152 bytes',
    buildChanges(21, { data: { notes: 'a'.repeat(100_000) } }),
  ],
])('responds with 413: %s', async (message, changes) => {
  const response = await client.sendRequest('POST /sync', { cursor: null, changes });

  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large', message } });
});

it('rejects new records past recordsPerUser', async () => {
  await client.syncChanges(buildChanges(2));

  const response = await client.syncChanges(buildChanges(5, { updatedAt: LATER }));

  expect(response.rejectedChanges.map((change) => change.id)).toEqual(['box-3', 'box-4']);
});

it('accepts edits of existing records at recordsPerUser', async () => {
  const edit = buildChange({ id: 'box-0', updatedAt: LATER });
  const { cursor } = await client.syncChanges(buildChanges(3));

  await client.syncChanges([edit]);

  expect(await client.pullChanges(cursor)).toEqual([edit]);
});
