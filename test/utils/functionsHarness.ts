import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import { randomUUID } from 'node:crypto';
import { IncomingMessage } from 'node:http';
import { Socket } from 'node:net';
import { createDevFunctionServices } from '../../dev/functions/createDevFunctionServices';

/** Returns function services with their own empty emulator project. */
export function createIsolatedServices() {
  return createDevFunctionServices(`demo-${randomUUID().slice(0, 13)}`);
}

/** Runs a callable in this process. A refusal rejects with `{ details: { reason } }`. */
export function callFunction<Response>(
  callable: CallableFunction<unknown, Promise<Response>>,
  userId: string | null,
  data: unknown,
  tokenClaims: object = { auth_time: Date.now() / 1000 },
): Promise<Response> {
  const auth = userId === null ? undefined : { uid: userId, token: tokenClaims };
  const rawRequest = Object.assign(new IncomingMessage(new Socket()), { ip: '127.0.0.1' });
  return callable.run({ data, auth, rawRequest } as CallableRequest<unknown>);
}
