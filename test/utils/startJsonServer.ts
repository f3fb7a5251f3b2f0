import { createServer, type IncomingMessage } from 'node:http';
import { listenOnLoopback } from './listenOnLoopback';

export type JsonResponse = [status: number, body: unknown];

/** Starts a loopback HTTP server that records its requests. It is closed after the test. */
export async function startJsonServer(getResponse: (request: IncomingMessage) => JsonResponse) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const [status, body] = getResponse(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  return { url: `http://${await listenOnLoopback(server)}`, requests };
}
