import { MINUTE_MS, SECOND_MS, type Clock } from '@vieira/core';
import { importPKCS8, SignJWT } from 'jose';
import { once } from 'node:events';
import {
  connect,
  type ClientHttp2Session,
  type IncomingHttpStatusHeader,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import pTimeout from 'p-timeout';
import type { GetSetting } from '../common/settings';
import type { PushSender } from './PushSender';

const APNS_ORIGINS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};
/** APNs refuses a JWT that is older than 60 minutes, or renewed more often than every 20. */
const JWT_LIFETIME_MS = 50 * MINUTE_MS;
const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;

interface ApnsDependencies {
  getSetting: GetSetting;
  clock: Clock;
  origins?: typeof APNS_ORIGINS;
  timeoutMs?: number;
}

async function sendRequest(
  session: ClientHttp2Session,
  headers: OutgoingHttpHeaders,
  body: object,
) {
  const stream = session.request({ ':method': 'POST', ...headers });
  session.on('error', (error: Error) => stream.destroy(error));
  stream.end(JSON.stringify(body));
  const [response] = (await once(stream, 'response')) as [IncomingHttpStatusHeader];
  return { status: response[':status'], text: await readText(stream) };
}

export function createApnsSender({
  getSetting,
  clock,
  origins = APNS_ORIGINS,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ApnsDependencies): PushSender {
  let cachedJwt: { value: Promise<string>; issuedAt: number } | null = null;

  async function signJwt(issuedAt: number): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: getSetting('APNS_KEY_ID') })
      .setIssuer(getSetting('APNS_TEAM_ID'))
      .setIssuedAt(new Date(issuedAt))
      .sign(await importPKCS8(getSetting('APNS_PRIVATE_KEY'), 'ES256'));
  }

  function getJwt(): Promise<string> {
    const now = clock.getTime();
    if (!cachedJwt || now - cachedJwt.issuedAt >= JWT_LIFETIME_MS) {
      cachedJwt = { value: signJwt(now), issuedAt: now };
    }
    return cachedJwt.value;
  }

  // One connection per push: an idle function instance has no CPU to keep a connection alive.
  async function postJson(origin: string, headers: OutgoingHttpHeaders, body: object) {
    const session = connect(origin);
    try {
      return await pTimeout(sendRequest(session, headers, body), { milliseconds: timeoutMs });
    } finally {
      session.destroy();
    }
  }

  return {
    async sendPush(token, { title, body, payload }) {
      const { status, text } = await postJson(
        token.provider === 'apnsSandbox' ? origins.sandbox : origins.production,
        {
          ':path': `/3/device/${token.value}`,
          authorization: `bearer ${await getJwt()}`,
          'apns-topic': getSetting('APP_BUNDLE_ID'),
          'apns-push-type': 'alert',
        },
        // expo-notifications fills `content.data` only from a top-level `body` object.
        { aps: { alert: { title, body }, sound: 'default' }, body: payload },
      );
      if (status === 200) return 'sent';
      if (status === 410) return 'tokenExpired';
      throw new Error(`APNs responded with status ${String(status)}: ${text}`);
    },
  };
}
