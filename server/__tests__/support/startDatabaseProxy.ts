import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to `databaseUrl`. `stop` and `start` simulate a database outage. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  const listenOnPort = (proxyPort) => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
  await listenOnPort(0);
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: proxyUrl.href,
    start: () => listenOnPort(Number(proxyUrl.port)),
    async stop() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => proxy.close(resolve));
    },
  };
}
