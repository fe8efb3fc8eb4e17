import Fastify from 'fastify';
import { startTestServer, UNLIMITED_SIGN_INS } from '../../dev/server/startTestServer';

/**
 * Starts the API on a free port for the whole run. Workers are separate processes, so they get its
 * address from the environment and read sign-in codes from the inbox server.
 */
export default async function startServers() {
  const server = await startTestServer({ limits: UNLIMITED_SIGN_INS });
  const inboxServer = Fastify().get('/code', async ({ query }) => ({
    code: server.readCode(query.email),
  }));
  process.env.TEST_API_URL = server.url;
  process.env.TEST_INBOX_URL = await inboxServer.listen({ host: '127.0.0.1', port: 0 });

  return async () => {
    await inboxServer.close();
    await server.close();
  };
}
