import { generateEmail } from '../../../dev/server/generateEmail';
import { runQuery } from '../../../dev/server/postgres';
import { sendRequest } from '../../../dev/server/sendRequest';
import { startTestServer, UNLIMITED_SIGN_INS } from '../../../dev/server/startTestServer';

const START_TIME = Date.parse('2027-03-01T12:00:00.000Z');

/** Starts one server for the enclosing suite. Its clock is reset to `START_TIME` for each test. */
export function setUpApi(options = {}) {
  let currentTime = START_TIME;
  const api = {
    server: undefined,
    getNow: () => new Date(currentTime),
    advanceClock(durationMs) {
      currentTime += durationMs;
    },
    sendRequest: (route, requestOptions) => sendRequest(api.server.url, route, requestOptions),
    runQuery: (statement, parameters) => runQuery(api.server.databaseUrl, statement, parameters),
    async signIn(email = generateEmail()) {
      const { token, userId } = await api.server.signIn(email);
      const client = {
        email,
        token,
        userId,
        sendRequest: (route, body) => api.sendRequest(route, { token, body }),
        async syncChanges(changes = [], cursor = null) {
          const response = await client.sendRequest('POST /sync', { cursor, changes });
          if (response.status !== 200) throw new Error(`POST /sync returned ${response.status}`);
          return response.body;
        },
        async pullPages(cursor = null) {
          const page = await client.syncChanges([], cursor);
          return page.hasMore ? [page, ...(await client.pullPages(page.cursor))] : [page];
        },
        async pullChanges(cursor = null) {
          return (await client.pullPages(cursor)).flatMap((page) => page.changes);
        },
      };
      return client;
    },
  };

  beforeAll(async () => {
    api.server = await startTestServer({
      limits: UNLIMITED_SIGN_INS,
      getNow: api.getNow,
      ...options,
    });
  });
  beforeEach(() => {
    currentTime = START_TIME;
  });
  afterAll(() => api.server?.close());
  return api;
}
