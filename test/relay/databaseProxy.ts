import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** Forwards a loopback port to PostgreSQL, so that a test can simulate a restart without touching the server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port: databasePort } = new Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${databasePort}` }
    : { host, port: databasePort };
  const sockets: Socket[] = [];
  const server = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => undefined);
  }).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    async stopForwarding() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
    async resumeForwarding() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
