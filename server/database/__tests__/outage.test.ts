import { terminateConnections } from '../../../dev/server/databaseFaults';
import { sendRequest } from '../../../dev/server/sendRequest';
import { buildChange } from '../../__tests__/support/fixtures';
import { lockUserRow } from '../../__tests__/support/lockUserRow';
import { setUpApi } from '../../__tests__/support/setUpApi';
import { startDatabaseProxy } from '../../__tests__/support/startDatabaseProxy';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'database_unavailable' } };

const api = setUpApi();

it('replaces idle connections that PostgreSQL terminated', async () => {
  const client = await api.signIn();
  await client.syncChanges([buildChange()]);

  await terminateConnections(api.server.databaseUrl);

  expect(await client.pullChanges()).toEqual([buildChange()]);
});

it('responds with 503 when a connection is terminated inside a transaction', async () => {
  const client = await api.signIn();
  const lock = await lockUserRow(api.server.databaseUrl, client.userId);
  const response = client.sendRequest('POST /sync', { cursor: null, changes: [buildChange()] });

  await api.runQuery('select pg_terminate_backend($1, 5000)', [
    await lock.waitForBlockedProcessId(),
  ]);
  await lock.release();

  expect(await response).toMatchObject(UNAVAILABLE_RESPONSE);
  expect(await client.pullChanges()).toEqual([]);
});

describe('while the database refuses connections', () => {
  let proxy;
  let instance;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(api.server.databaseUrl);
    instance = await api.server.startInstance({ databaseUrl: proxy.url });
    await proxy.stop();
  });
  afterEach(() => proxy.stop());

  it.each(['GET /health', 'GET /entitlement'])('%s responds with 503', async (route) => {
    const { token } = await api.signIn();

    const response = await sendRequest(instance.url, route, { token });

    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it('recovers when the database accepts connections again', async () => {
    await sendRequest(instance.url, 'GET /health');

    await proxy.start();

    expect((await sendRequest(instance.url, 'GET /health')).status).toBe(200);
  });
});
