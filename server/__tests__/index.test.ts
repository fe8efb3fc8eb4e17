import { buildPurchaseProof } from '../../dev/server/buildPurchaseProof';
import { sendRequest } from '../../dev/server/sendRequest';
import { createServerEnvironment, spawnServer } from '../../dev/server/spawnServer';
import { buildChange } from './support/fixtures';
import { lockUserRow } from './support/lockUserRow';
import { setUpApi } from './support/setUpApi';

const api = setUpApi();
let serverProcess;

function spawnProductionServer(overrides = {}) {
  serverProcess = spawnServer('server/index.ts', {
    ...createServerEnvironment(api.server),
    ...overrides,
  });
  return serverProcess;
}

// The child process reads the system clock, so sessions must be created at the same time.
beforeEach(() => api.advanceClock(Date.now() - api.getNow().getTime()));
afterEach(() => serverProcess?.stop('SIGKILL'));

it('exits with one line that names a missing variable', async () => {
  const exitCode = await spawnProductionServer({ MAIL_FROM: '' }).waitForExitCode();

  expect(exitCode).toBe(1);
  expect(serverProcess.outputLines).toEqual([
    'Server failed to start: invalid configuration: MAIL_FROM is not set',
  ]);
});

it('sends no CORS headers', async () => {
  const url = await spawnProductionServer().waitForUrl();

  const response = await sendRequest(url, 'GET /health', { headers: { origin: api.server.url } });

  expect(response.status).toBe(200);
  expect(response.headers.has('access-control-allow-origin')).toBe(false);
});

it('rejects a purchase of the fake store', async () => {
  const url = await spawnProductionServer().waitForUrl();
  const { token } = await api.signIn();

  const response = await sendRequest(url, 'POST /entitlement', {
    token,
    body: buildPurchaseProof(),
  });

  expect(response.body.code).toBe('invalid_purchase');
});

it('completes an in-flight request and exits with 0 on SIGTERM', async () => {
  const url = await spawnProductionServer().waitForUrl();
  const { token, userId } = await api.signIn();
  const lock = await lockUserRow(api.server.databaseUrl, userId);
  const body = { cursor: null, changes: [buildChange()] };
  const pendingResponse = sendRequest(url, 'POST /sync', { token, body });
  await lock.waitForBlockedProcessId();

  const pendingExitCode = serverProcess.stop('SIGTERM');
  await serverProcess.waitForOutput(/server is closing/);
  await lock.release();

  const response = await pendingResponse;
  expect([response.status, response.headers.get('connection')]).toEqual([200, 'close']);
  expect(await pendingExitCode).toBe(0);
});
