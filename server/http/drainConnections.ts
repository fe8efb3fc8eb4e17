import type { FastifyInstance } from 'fastify';

/**
 * Closes the connection of each request that is in flight during `server.close()` after its
 * response. Otherwise `close()` would wait for the keep-alive timeout of those connections.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
    server.log.info('server is closing');
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
