import { startDatabaseProxy } from '../../../server/__tests__/support/startDatabaseProxy';
import { createTemporaryDatabase } from '../postgres';
import { fetchBody, sendRequest } from '../sendRequest';
import { spawnServer } from '../spawnServer';

let database;
let serverProcess;

function spawnDevServer(databaseUrl = database.url) {
  serverProcess = spawnServer('dev/server/index.ts', { DATABASE_URL: databaseUrl });
  return serverProcess;
}

beforeEach(async () => {
  database = await createTemporaryDatabase();
});
afterEach(async () => {
  await serverProcess?.stop('SIGKILL');
  await database?.drop();
});

it('creates a missing database', async () => {
  await database.drop();

  const url = await spawnDevServer().waitForUrl();

  expect((await sendRequest(url, 'GET /health')).status).toBe(200);
});

it('prints a code that signs the user in', async () => {
  const email = 'mover@example.com';
  const url = await spawnDevServer().waitForUrl();
  await fetchBody(url, 'POST /auth/code', { body: { email } });

  const code = await serverProcess.waitForOutput(/(?<=Sign-in code for mover@example.com: )\d+/);

  expect((await sendRequest(url, 'POST /auth/token', { body: { email, code } })).status).toBe(200);
});

it('lets a browser on another origin read a 401 response', async () => {
  const url = await spawnDevServer().waitForUrl();

  const response = await sendRequest(url, 'DELETE /account', {
    headers: { origin: 'http://preview.test' },
  });

  expect(response.status).toBe(401);
  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});

it('exits with 0 on SIGINT', async () => {
  await spawnDevServer().waitForUrl();

  const exitCode = await serverProcess.stop('SIGINT');

  expect(exitCode).toBe(0);
});

it('prints one line and exits with 0 when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(database.url);
  await proxy.stop();

  const exitCode = await spawnDevServer(proxy.url).waitForExitCode();

  expect(exitCode).toBe(0);
  expect(serverProcess.outputLines).toEqual([expect.stringMatching(/^PostgreSQL is unreachable/)]);
});
