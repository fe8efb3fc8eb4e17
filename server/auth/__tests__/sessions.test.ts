import { buildChange, buildJpeg } from '../../__tests__/support/fixtures';
import { setUpApi } from '../../__tests__/support/setUpApi';
import { DAY_MS } from '../../time';

const api = setUpApi();

async function getResponseStatus(client) {
  return (await client.sendRequest('GET /entitlement')).status;
}

describe('bearer token', () => {
  it.each([
    'DELETE /auth/token',
    'DELETE /account',
    'POST /sync',
    'GET /photos',
    'PUT /photos/photo-1',
    'GET /photos/photo-1',
    'POST /entitlement',
    'GET /entitlement',
    'POST /assistant',
  ])('is required by %s', async (route) => {
    const response = await api.sendRequest(route);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('is stored as a hash that does not authenticate', async () => {
    const { userId } = await api.signIn();
    const [session] = await api.runQuery('select * from sessions where user_id = $1', [userId]);

    const response = await api.sendRequest('GET /entitlement', { token: session.token_hash });

    expect(response.status).toBe(401);
  });

  it('expires after 180 days without use', async () => {
    const client = await api.signIn();

    api.advanceClock(180 * DAY_MS);

    expect(await getResponseStatus(client)).toBe(401);
  });

  it('stays valid while it is used', async () => {
    const client = await api.signIn();
    api.advanceClock(179 * DAY_MS);
    await client.syncChanges();

    api.advanceClock(179 * DAY_MS);

    expect(await getResponseStatus(client)).toBe(200);
  });
});

describe('DELETE /auth/token', () => {
  it('revokes only the token of the request', async () => {
    const firstDevice = await api.signIn();
    const secondDevice = await api.signIn(firstDevice.email);

    await firstDevice.sendRequest('DELETE /auth/token');

    expect(await getResponseStatus(firstDevice)).toBe(401);
    expect(await getResponseStatus(secondDevice)).toBe(200);
  });
});

describe('DELETE /account', () => {
  it.each(['records', 'photos', 'pushes', 'sessions'])('erases the rows in %s', async (table) => {
    const client = await api.signIn();
    await client.syncChanges([buildChange()]);
    await client.sendRequest('PUT /photos/photo-1', buildJpeg());

    await client.sendRequest('DELETE /account');

    const rows = await api.runQuery(`select * from ${table} where user_id = $1`, [client.userId]);
    expect(rows).toEqual([]);
  });

  it('keeps the records of other accounts', async () => {
    const [client, otherClient] = [await api.signIn(), await api.signIn()];
    await otherClient.syncChanges([buildChange()]);

    await client.sendRequest('DELETE /account');

    expect(await otherClient.pullChanges()).toEqual([buildChange()]);
  });

  it('gives the same email a new userId afterwards', async () => {
    const client = await api.signIn();
    await client.sendRequest('DELETE /account');

    const { userId } = await api.signIn(client.email);

    expect(userId).not.toBe(client.userId);
  });
});
