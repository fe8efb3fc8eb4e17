import times from 'lodash/times';
import { createBackup } from '../../../dev/server/databaseFaults';
import { fetchBody } from '../../../dev/server/sendRequest';
import { buildChange, buildChanges, EARLIER, LATER } from '../../__tests__/support/fixtures';
import { setUpApi } from '../../__tests__/support/setUpApi';

const CURSOR_INVALID_RESPONSE = { status: 409, body: { code: 'cursor_invalid' } };

const api = setUpApi();
let client;

beforeEach(async () => {
  client = await api.signIn();
});

async function pushInHalves(changes) {
  const middleIndex = changes.length / 2;
  const { cursor } = await client.syncChanges(changes.slice(0, middleIndex));
  return client.syncChanges(changes.slice(middleIndex), cursor);
}

describe('pagination', () => {
  const largeChanges = buildChanges(30, { data: { notes: 'é'.repeat(50_000) } });

  it.each([
    ['500 changes', buildChanges(502), [500, 2]],
    ['500 changes without an empty last page', buildChanges(1000), [500, 500]],
    ['2 MB', largeChanges, [20, 10]],
  ])('limits a page to %s', async (_title, changes, expectedSizes) => {
    await pushInHalves(changes);

    const pages = await client.pullPages();

    expect(pages.map((page) => page.changes.length)).toEqual(expectedSizes);
    expect(pages.flatMap((page) => page.changes)).toEqual(changes);
  });

  it('delivers winning records that exceed one page', async () => {
    const { cursor } = await pushInHalves(largeChanges);

    const response = await client.syncChanges(buildChanges(30, { updatedAt: EARLIER }), cursor);

    expect(response).toMatchObject({ hasMore: true, changes: largeChanges.slice(0, 20) });
    expect(await client.pullChanges(response.cursor)).toEqual(largeChanges.slice(20));
  });

  it('delivers a record that is edited between two pages', async () => {
    const edit = buildChange({ id: 'box-0', updatedAt: LATER });
    await pushInHalves(buildChanges(502));
    const firstPage = await client.syncChanges();

    await client.syncChanges([edit]);

    expect(await client.pullChanges(firstPage.cursor)).toContainEqual(edit);
  });

  it('skips no change when pulls overlap concurrent pushes to two instances', async () => {
    const urls = [api.server.url, (await api.server.startInstance()).url];
    const pulledIds = [];
    let cursor = null;
    let isPushing = true;

    const pushes = Promise.all(
      times(60, (index) => {
        const body = { cursor: null, changes: [buildChange({ id: `box-${index}` })] };
        return fetchBody(urls[index % 2], 'POST /sync', { token: client.token, body });
      }),
    ).finally(() => (isPushing = false));
    while (isPushing) {
      const page = await client.syncChanges([], cursor);
      pulledIds.push(...page.changes.map((change) => change.id));
      cursor = page.cursor;
    }
    await pushes;
    pulledIds.push(...(await client.pullChanges(cursor)).map((change) => change.id));

    expect(pulledIds.sort()).toEqual(times(60, (index) => `box-${index}`).sort());
  });
});

describe('validation', () => {
  it.each(['', 'abc', '1', '1:not-a-uuid', '\u0000'])('rejects the cursor %j', async (cursor) => {
    const response = await client.sendRequest('POST /sync', { cursor, changes: [] });

    expect(response).toMatchObject(CURSOR_INVALID_RESPONSE);
  });

  it('rejects the cursor of another user', async () => {
    const { cursor } = await (await api.signIn()).syncChanges([buildChange()]);
    await client.syncChanges([buildChange()]);

    const response = await client.sendRequest('POST /sync', { cursor, changes: [buildChange()] });

    expect(response).toMatchObject(CURSOR_INVALID_RESPONSE);
  });
});

describe('after a restore from backup', () => {
  it('rejects a later cursor, also when new pushes have reused its version', async () => {
    const backup = await createBackup(api.server.databaseUrl);
    const { cursor } = await client.syncChanges([buildChange({ id: 'lost' })]);
    await backup.restore();
    await client.syncChanges(buildChanges(3));

    const response = await client.sendRequest('POST /sync', { cursor, changes: [] });

    expect(response).toMatchObject(CURSOR_INVALID_RESPONSE);
  });

  it('rejects the cursor of a partial pull whose push was lost', async () => {
    await pushInHalves(buildChanges(502));
    const backup = await createBackup(api.server.databaseUrl);
    const { cursor } = await client.syncChanges([buildChange({ id: 'lost' })]);
    await backup.restore();

    const response = await client.sendRequest('POST /sync', { cursor, changes: [] });

    expect(response).toMatchObject(CURSOR_INVALID_RESPONSE);
  });

  it('accepts a cursor from before the backup', async () => {
    const { cursor } = await client.syncChanges([buildChange()]);
    await client.syncChanges([buildChange({ id: 'box-2' })]);
    const backup = await createBackup(api.server.databaseUrl);

    await backup.restore();

    expect(await client.pullChanges(cursor)).toEqual([buildChange({ id: 'box-2' })]);
  });
});
