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

export async function createAccount(
  runtime: Runtime,
  { email, password, displayName }: Credentials & { displayName: string },
): Promise<void> {
  await completeSignIn(runtime, await runtime.services.auth.signUp(email, password), displayName);
}

export function sendPasswordReset(runtime: Runtime, email: string): Promise<void> {
  return runtime.services.auth.sendPasswordReset(email, getLanguage(runtime));
}
