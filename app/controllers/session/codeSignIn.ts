import {
  redeemSignInCodeCallable,
  requestSignInCodeCallable,
  type SignInGrant,
} from '@vieira/core';
import { getLanguage } from '../runtime/language';
import type { Runtime } from '../runtime/Runtime';
import { completeSignIn } from './sessionLifecycle';

export async function requestSignInCode(runtime: Runtime, email: string): Promise<void> {
  const request = { email, language: getLanguage(runtime) };
  await runtime.services.functionClient.callFunction(requestSignInCodeCallable, request);
}

export function redeemSignInCode(
  runtime: Runtime,
  email: string,
  code: string,
): Promise<SignInGrant> {
  return runtime.services.functionClient.callFunction(redeemSignInCodeCallable, { email, code });
}

/** Unlike its code, a grant can be used again after a failure. */
export async function signInWithGrant(
  runtime: Runtime,
  { customToken }: SignInGrant,
  displayName?: string,
): Promise<void> {
  const account = await runtime.services.auth.signInWithCustomToken(customToken);
  await completeSignIn(runtime, account, displayName);
}
