import { FirebaseAuthError } from 'firebase-admin/auth';

/** A rejection handler for Auth requests. Returns null if the account does not exist. */
export function ignoreUserNotFound(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}
