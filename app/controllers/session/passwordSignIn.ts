import { getRefusalReason } from '@vieira/core';
import type { Account, AuthService } from '../../services/auth/AuthService';
import { getLanguage } from '../runtime/language';
import type { Runtime } from '../runtime/Runtime';
import { completeSignIn } from './sessionLifecycle';

interface Credentials {
  email: string;
  password: string;
}

export async function signInWithPassword(
  runtime: Runtime,
  credentials: Credentials,
): Promise<void> {
  const { email, password } = credentials;
  await completeSignIn(runtime, await runtime.services.auth.signInWithPassword(email, password));
}

/** An earlier attempt may have created the account and then failed before its user document. */
async function signUpOrSignIn(
  auth: AuthService,
  { email, password }: Credentials,
): Promise<Account> {
  try {
    return await auth.signUp(email, password);
  } catch (signUpError) {
    if (!getRefusalReason(signUpError, ['emailInUse'])) throw signUpError;
    return auth.signInWithPassword(email, password).catch(() => {
      throw signUpError;
    });
  }
}

export async function createAccount(
  runtime: Runtime,
  { displayName, ...credentials }: Credentials & { displayName: string },
): Promise<void> {
  await completeSignIn(
    runtime,
    await signUpOrSignIn(runtime.services.auth, credentials),
    displayName,
  );
}

export function sendPasswordReset(runtime: Runtime, email: string): Promise<void> {
  return runtime.services.auth.sendPasswordReset(email, getLanguage(runtime));
}
