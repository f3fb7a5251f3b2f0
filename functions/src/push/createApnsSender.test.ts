import { MINUTE_MS, type PushToken } from '@vieira/core';
import { noop } from 'es-toolkit';
import { importSPKI, jwtVerify } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { createServer, type Http2ServerResponse, type IncomingHttpHeaders } from 'node:http2';
import { json as readJson } from 'node:stream/consumers';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { listenOnLoopback } from '../../../test/utils/listenOnLoopback';
import { createApnsSender } from './createApnsSender';

const MESSAGE = { title: 'Jonas', body: 'Hi', payload: { pairId: 'pair' } };
const { privateKey, publicKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'pem' },
});

async function startServer(respond: (response: Http2ServerResponse) => void) {
  const requests: { headers: IncomingHttpHeaders; body: unknown }[] = [];
  const server = createServer((request, response) => {
    void readJson(request).then((body) => {
      requests.push({ headers: request.headers, body });
      respond(response);
    }, noop);
  });
  return { requests, origin: `http://${await listenOnLoopback(server)}` };
}

async function startApns(
  respond: (response: Http2ServerResponse) => void = (response) => response.end(),
  timeoutMs = MINUTE_MS,
) {
  const [production, sandbox] = [await startServer(respond), await startServer(respond)];
  const clock = createFakeClock();
  const sender = createApnsSender({
    clock,
    timeoutMs,
    origins: { production: production.origin, sandbox: sandbox.origin },
    getSetting: (name) => (name === 'APNS_PRIVATE_KEY' ? privateKey : name),
  });
  const sendPush = (provider: PushToken['provider'] = 'apns') =>
    sender.sendPush({ provider, value: 'abc123' }, MESSAGE);
  return { requests: production.requests, sandbox, clock, sendPush };
}

it('posts the alert with the payload in a top-level body', async () => {
  const { requests, sendPush } = await startApns();
  expect(await sendPush()).toBe('sent');
  expect(requests).toMatchObject([
    {
      headers: {
        ':path': '/3/device/abc123',
        'apns-topic': 'APP_BUNDLE_ID',
        'apns-push-type': 'alert',
      },
      body: { aps: { alert: { title: 'Jonas', body: 'Hi' } }, body: { pairId: 'pair' } },
    },
  ]);
});

it('signs the request with the team’s key', async () => {
  const { requests, sendPush } = await startApns();
  await sendPush();
  const jwt = String(requests[0]?.headers.authorization).replace('bearer ', '');
  expect(await jwtVerify(jwt, await importSPKI(publicKey, 'ES256'))).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'APNS_KEY_ID' },
    payload: { iss: 'APNS_TEAM_ID' },
  });
});

it.each([
  [45, 1],
  [51, 2],
])('two pushes %d minutes apart use %d JWTs', async (minutes, expectedCount) => {
  const { requests, clock, sendPush } = await startApns();
  await sendPush();
  clock.advanceTime(minutes * MINUTE_MS);
  await sendPush();
  expect(new Set(requests.map(({ headers }) => headers.authorization)).size).toBe(expectedCount);
});

it('sends a development build’s push to the sandbox', async () => {
  const { sandbox, sendPush } = await startApns();
  await sendPush('apnsSandbox');
  expect(sandbox.requests).toHaveLength(1);
});

it('reports status 410 as an expired token', async () => {
  const { sendPush } = await startApns((response) => response.writeHead(410).end());
  expect(await sendPush()).toBe('tokenExpired');
});

it('rejects BadDeviceToken, which can mean the wrong environment', async () => {
  const { sendPush } = await startApns((response) =>
    response.writeHead(400).end('{"reason":"BadDeviceToken"}'),
  );
  await expect(sendPush()).rejects.toThrow('BadDeviceToken');
});

it('rejects when no response arrives within the timeout', async () => {
  const { sendPush } = await startApns(noop, 100);
  await expect(sendPush()).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('rejects when the connection fails', async () => {
  const { sendPush } = await startApns((response) =>
    response.stream.session?.destroy(new Error('Lost')),
  );
  await expect(sendPush()).rejects.toHaveProperty('code');
});
