import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import postgres from 'postgres';

/** Forwards a loopback port to the database at `databaseUrl`, so that a test can disconnect it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, path, user, pass, database } = postgres(databaseUrl).options;
  const sockets = new Set<Socket>();
  const proxy = createServer((client) => {
    const upstream = path ? connect(path) : connect(port[0] ?? 5432, host[0]);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(socket);
      socket
        .on('error', () => peer.destroy())
        .on('close', () => sockets.delete(socket))
        .pipe(peer);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (proxy.address() as AddressInfo).port;
  const login = [user, pass ?? ''].map((part) => encodeURIComponent(String(part))).join(':');

  return {
    url: `postgres://${login}@127.0.0.1:${proxyPort}/${database}`,
    /** Drops every connection and refuses new ones, as a stopped database does. */
    stopForwarding() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
    resumeForwarding: () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening'),
  };
}
