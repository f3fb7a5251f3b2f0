import { createRefusal, deleteAccountCallable, getDeletionStatusCallable } from '@vieira/core';
import * as z from 'zod';
import type { Account } from '../../services/auth/AuthService';
import { eraseUserFiles } from '../photos/localMedia';
import type { Runtime } from '../runtime/Runtime';
import { runInBackground, showToast } from '../runtime/toasts';
import { redeemSignInCode } from '../session/codeSignIn';
import { getUserStorage } from '../session/openSession';
import type { Session } from '../session/Session';
import { signOut } from '../session/sessionLifecycle';

/** Holds the id of each account that may have been deleted and whose local copy remains. */
const REQUEST_KEY_PREFIX = 'deletionRequests/';

export type Credential = { password: string } | { code: string };

async function reauthenticate(session: Session, credential: Credential): Promise<Account> {
  const { runtime, services, email } = session;
  if ('password' in credential) return services.auth.signInWithPassword(email, credential.password);
  const { customToken } = await redeemSignInCode(runtime, email, credential.code);
  return services.auth.signInWithCustomToken(customToken);
}

/** Returns `unknown` when the server cannot be reached. */
function fetchAccountStatus(
  { services }: Runtime,
  userId: string,
): Promise<'deleted' | 'existing' | 'unknown'> {
  return services.functionClient.callFunction(getDeletionStatusCallable, { userId }).then(
    ({ isDeleted }) => (isDeleted ? 'deleted' : 'existing'),
    () => 'unknown',
  );
}

async function eraseLocalAccount(runtime: Runtime, userId: string): Promise<void> {
  const { session } = runtime.sessionStore.getState();
  if (session?.userId === userId) await signOut(session);
  await getUserStorage(runtime, userId).removeValues('');
  await eraseUserFiles(runtime.services, userId);
  await runtime.storage.removeValue(REQUEST_KEY_PREFIX + userId);
  showToast(runtime, runtime.i18n.t('deletion.done', { ns: 'profile' }));
}

/** Deletes the account on the server, then on this phone. On failure the phone keeps its copy. */
export async function deleteAccount(session: Session, credential: Credential): Promise<void> {
  const { runtime, services, userId } = session;
  const account = await reauthenticate(session, credential);
  if (account.userId !== userId) {
    throw createRefusal('wrongCredentials', `The credential is not that of user ${userId}`);
  }

  await runtime.storage.writeValue(REQUEST_KEY_PREFIX + userId, userId);
  try {
    await services.functionClient.callFunction(deleteAccountCallable, {});
  } catch (error) {
    if ((await fetchAccountStatus(runtime, userId)) !== 'deleted') throw error;
  }
  await eraseLocalAccount(runtime, userId);
}

/** Erases the local copy of accounts whose deletion outlived the process or the connection. */
export async function completeInterruptedDeletions(runtime: Runtime): Promise<void> {
  for (const userId of await runtime.storage.readValues(REQUEST_KEY_PREFIX, z.string())) {
    await runtime.waitUntilReady();
    const status = await fetchAccountStatus(runtime, userId);
    const isSignedIn = runtime.sessionStore.getState().session?.userId === userId;
    if (status === 'deleted') {
      await eraseLocalAccount(runtime, userId);
    } else if (status === 'existing' && isSignedIn) {
      // `watchRemoteDeletion` detects a later deletion.
      await runtime.storage.removeValue(REQUEST_KEY_PREFIX + userId);
    }
  }
}

/** When Auth ends the session, asks the server whether another phone deleted the account. */
export function watchRemoteDeletion(session: Session): void {
  const { runtime, services, userId } = session;
  async function checkDeletion(): Promise<void> {
    await runtime.storage.writeValue(REQUEST_KEY_PREFIX + userId, userId);
    await completeInterruptedDeletions(runtime);
  }
  session.addCleanup(
    services.auth.subscribe((account) => {
      if (account === null) runInBackground(runtime, checkDeletion());
    }),
  );
}
