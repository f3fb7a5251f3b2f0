import { once } from 'node:events';
import { Server as HttpServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/addresses';

const servers: Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close();
    if (server instanceof HttpServer) server.closeAllConnections();
  }
});

/** Starts `server` on a free loopback port and returns `host:port`. It is closed after the test. */
export async function listenOnLoopback(server: Server): Promise<string> {
  servers.push(server);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
