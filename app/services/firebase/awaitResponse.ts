import { AppError, SECOND_MS, type FailureKind } from '@vieira/core';
import pTimeout from 'p-timeout';
import * as z from 'zod';
import type { AuthRefusalReason } from '../auth/AuthService';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

const FAILURE_KINDS: Partial<Record<string, FailureKind>> = {
  'network-request-failed': 'offline',
  'deadline-exceeded': 'timeout',
  timeout: 'timeout',
  // A network failure is `internal` for a callable and `unknown` for the lite Firestore SDK.
  internal: 'unavailable',
  unknown: 'unavailable',
  'internal-error': 'unavailable',
  // A transaction that conflicts with another write.
  'failed-precondition': 'unavailable',
  aborted: 'unavailable',
  cancelled: 'unavailable',
  'resource-exhausted': 'unavailable',
  unavailable: 'unavailable',
  unauthenticated: 'unauthenticated',
  'user-token-expired': 'unauthenticated',
  'permission-denied': 'denied',
};

const AUTH_REFUSALS: Partial<Record<string, AuthRefusalReason>> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.object({ reason: z.string() }).optional().catch(undefined),
});

export function convertFirebaseError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const result = firebaseErrorSchema.safeParse(error);
  if (!result.success) return new AppError('unknown', String(error), { cause: error });

  const { code, message, details } = result.data;
  const reason = details?.reason ?? AUTH_REFUSALS[code];
  const kind = reason ? 'refused' : (FAILURE_KINDS[code.replace(/^.*\//, '')] ?? 'unknown');
  return new AppError(kind, message, { reason, cause: error });
}

/** Awaits a Firebase request. Rejects with an `AppError`, at the latest after `timeoutMs`. */
export async function awaitResponse<Result>(
  request: Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(request, {
      milliseconds: timeoutMs,
      message: new AppError('timeout', `No response within ${timeoutMs} ms`),
    });
  } catch (error) {
    throw convertFirebaseError(error);
  }
}
