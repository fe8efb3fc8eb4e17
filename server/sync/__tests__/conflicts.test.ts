import { buildChange, EARLIER, LATER } from '../../__tests__/support/fixtures';
import { setUpApi } from '../../__tests__/support/setUpApi';

const api = setUpApi();
let client;

beforeEach(async () => {
  client = await api.signIn();
});

it('delivers a change to another device of the account', async () => {
  const secondDevice = await api.signIn(client.email);
  const { cursor } = await secondDevice.syncChanges();

  await client.syncChanges([buildChange()]);

  expect(await secondDevice.pullChanges(cursor)).toEqual([buildChange()]);
});

it('does not echo a pushed change in its response or in the next one', async () => {
  const response = await client.syncChanges([buildChange()]);

  expect(response).toMatchObject({ changes: [], hasMore: false, rejectedChanges: [] });
  expect(await client.pullChanges(response.cursor)).toEqual([]);
});

it('returns remote changes in the response to a push', async () => {
  await client.syncChanges([buildChange({ id: 'remote' })]);

  const response = await client.syncChanges([buildChange({ id: 'local' })]);

  expect(response.changes).toEqual([buildChange({ id: 'remote' })]);
});

it('treats the retry of a push as a no-op', async () => {
  const lostResponse = await client.syncChanges([buildChange()]);

  const response = await client.syncChanges([buildChange()]);

  expect(response).toEqual(lostResponse);
  expect(await client.pullChanges()).toEqual([buildChange()]);
});

describe.each([
  ['a later edit over an earlier one', { updatedAt: LATER }, { updatedAt: EARLIER }],
  ['a delete over a stale edit', { deleted: true }, { updatedAt: EARLIER }],
  ['a later edit over a delete', { updatedAt: LATER }, { deleted: true }],
  ['a delete over a simultaneous edit', { deleted: true }, {}],
  ['the greater data on a tie', { data: { notes: 'b' } }, { data: { notes: 'a' } }],
  ['the later instant across UTC offsets', { updatedAt: '2027-03-01T06:00:00-05:00' }, {}],
])('prefers %s', (_title, winnerOverrides, loserOverrides) => {
  const winner = buildChange(winnerOverrides);
  const loser = buildChange(loserOverrides);

  it('when the winner arrives last', async () => {
    await client.syncChanges([loser]);

    await client.syncChanges([winner]);

    expect(await client.pullChanges()).toEqual([winner]);
  });

  it('when both arrive in one request', async () => {
    await client.syncChanges([winner, loser]);

    expect(await client.pullChanges()).toEqual([winner]);
  });

  it('and returns the winner to a device whose cursor is past it', async () => {
    const { cursor } = await client.syncChanges([winner]);

    const response = await client.syncChanges([loser], cursor);

    expect(response.changes).toEqual([winner]);
  });
});

it('returns a winning record once to a device that has not pulled it', async () => {
  await client.syncChanges([buildChange()]);

  const response = await client.syncChanges([buildChange({ updatedAt: EARLIER })]);

  expect(response.changes).toEqual([buildChange()]);
});

it('stores a box and a boxStatus with the same id separately', async () => {
  const boxStatus = buildChange({ recordType: 'boxStatus', updatedAt: EARLIER });
  await client.syncChanges([buildChange()]);

  await client.syncChanges([boxStatus]);

  expect(await client.pullChanges()).toEqual([buildChange(), boxStatus]);
});

it.each([EARLIER, LATER])(
  'isolates a same-id record of another user from %s',
  async (updatedAt) => {
    const otherClient = await api.signIn();
    await client.syncChanges([buildChange()]);

    const response = await otherClient.syncChanges([buildChange({ updatedAt, deleted: true })]);

    expect(response.changes).toEqual([]);
    expect(await client.pullChanges()).toEqual([buildChange()]);
  },
);
