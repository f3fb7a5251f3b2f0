import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/addresses';

export type JsonResponse = [status: number, body: unknown];

const servers: Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Starts a loopback HTTP server that records its requests. It is closed after the test. */
export async function startJsonServer(getResponse: (request: IncomingMessage) => JsonResponse) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const [status, body] = getResponse(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  servers.push(server);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`, requests };
}
