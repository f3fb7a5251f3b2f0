import * as z from 'zod';
import { defineCallable, MINUTE_MS, timestampSchema } from '../common';
import { tokenSchema } from '../common/token';
import { connectionSchema } from './connection';

export const CONNECT_TOKEN_LIFETIME_MS = 10 * MINUTE_MS;

const CODE_PREFIX = 'vieira://connect/';

/** Returns the text of the QR code for `token`. */
export function formatConnectCode(token: string): string {
  return CODE_PREFIX + token;
}

/** Returns the token in a scanned code, or null if the code is not a connect code. */
export function parseConnectCode(code: string): string | null {
  if (!code.startsWith(CODE_PREFIX)) return null;
  return tokenSchema.safeParse(code.slice(CODE_PREFIX.length)).data ?? null;
}

export const CONNECT_REFUSAL_REASONS = [
  'foreignCode',
  'selfScan',
  'alreadyConnected',
  'tokenUsed',
  'tokenExpired',
  'userUnavailable',
] as const;

export const createConnectTokenCallable = defineCallable(
  'createConnectToken',
  z.object({}),
  z.object({ token: tokenSchema, createdAt: timestampSchema }),
);

export const redeemConnectTokenCallable = defineCallable(
  'redeemConnectToken',
  z.object({ token: tokenSchema }),
  connectionSchema,
);
