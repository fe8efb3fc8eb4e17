import { buildChange } from '../../__tests__/support/fixtures';
import { setUpApi } from '../../__tests__/support/setUpApi';

let logEntries = [];
const api = setUpApi({
  log: { level: 'trace', stream: { write: (line) => logEntries.push(JSON.parse(line)) } },
});

beforeEach(() => {
  logEntries = [];
});

/** Omits numbers, whose digits could match a sign-in code by chance. */
function getLogText() {
  return JSON.stringify(logEntries, (_key, value) => (typeof value === 'number' ? 0 : value));
}

it('logs a sign-in without the email, code or token', async () => {
  const { email, token } = await api.signIn();

  const secrets = [email, api.server.readCode(email), token];

  expect(getLogText()).toContain('/auth/token');
  expect(secrets.filter((secret) => getLogText().includes(secret))).toEqual([]);
});

it('logs the route pattern instead of the URL', async () => {
  await api.sendRequest('GET /photos/confidential?token=confidential');

  expect(logEntries[0].req).toEqual({ method: 'GET', route: '/photos/:id' });
  expect(getLogText()).not.toContain('confidential');
});

it('reports a failed query by its SQLSTATE, without its parameters', async () => {
  const client = await api.signIn();
  const changes = [buildChange({ data: { notes: 'confidential' } })];
  await api.runQuery('alter table records add check (false)');

  const response = await client.sendRequest('POST /sync', { cursor: null, changes });

  expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
  expect(logEntries.find((entry) => entry.err).err.code).toBe('23514');
  expect(getLogText() + response.body.message).not.toContain('confidential');
});
