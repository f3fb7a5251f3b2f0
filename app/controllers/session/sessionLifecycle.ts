import { SECOND_MS } from '@vieira/core';
import { noop } from 'es-toolkit';
import pTimeout from 'p-timeout';
import * as z from 'zod';
import type { Account } from '../../services/auth/AuthService';
import { getLanguage } from '../runtime/language';
import type { Runtime } from '../runtime/Runtime';
import { runInBackground, showToast } from '../runtime/toasts';
import { getUserStorage, openSession } from './openSession';
import type { Session } from './Session';
import { readStoredUser, updateUserSettings, writeStoredUser } from './userSettings';

const ACCOUNT_KEY = 'account';
const SIGN_OUT_TIMEOUT_MS = 8 * SECOND_MS;
const accountSchema = z.object({ userId: z.string(), email: z.string() });

/** The server denies every request of a revoked session, which marks its operations as failed. */
async function retryFailedOperations({ queue }: Session): Promise<void> {
  for (const { key, hasFailed } of queue.store.getState().operations.values()) {
    if (hasFailed) await queue.retryOperation(key);
  }
}

/**
 * Opens the session of a newly authenticated account. On failure the app stays a guest.
 * `displayName` is used only if the account has no user document yet.
 */
export async function completeSignIn(
  runtime: Runtime,
  account: Account,
  displayName: string = runtime.i18n.t('defaultDisplayName', { ns: 'auth' }),
): Promise<Session> {
  const { auth, clock, userBackend } = runtime.services;
  const language = getLanguage(runtime);
  try {
    const user = await userBackend.fetchOrCreateUser(account.userId, {
      displayName,
      language,
      visibleOnTrail: false,
      createdAt: clock.getTime(),
    });
    await writeStoredUser(getUserStorage(runtime, account.userId), user);
    await runtime.storage.writeValue(ACCOUNT_KEY, account);
    const session = await openSession(runtime, account, user);
    runInBackground(runtime, retryFailedOperations(session));
    if (user.language !== language) {
      runInBackground(runtime, updateUserSettings(session, { language }));
    }
    return session;
  } catch (error) {
    await auth.signOut();
    throw error;
  }
}

/** Returns to the guest state. The account's local data stays, unreadable by other accounts. */
export async function signOut(session: Session): Promise<void> {
  const { runtime } = session;
  const preparations = runtime.features.map(async (feature) => feature.prepareSignOut?.(session));
  await pTimeout(Promise.allSettled(preparations), {
    milliseconds: SIGN_OUT_TIMEOUT_MS,
    fallback: noop,
  });
  await runtime.storage.removeValue(ACCOUNT_KEY);
  session.closeSession();
  runtime.sessionStore.setState({ session: null });
  await runtime.services.auth.signOut();
}

/**
 * Reopens the stored session without waiting for Firebase Auth, whose start blocks on a request
 * when the signal is weak. The session ends if Auth then reports that the credentials are gone.
 */
export async function restoreSession(runtime: Runtime): Promise<void> {
  const storedAccount = await runtime.storage.readValue(ACCOUNT_KEY, accountSchema);
  const user =
    storedAccount && (await readStoredUser(getUserStorage(runtime, storedAccount.userId)));
  if (storedAccount && user) await openSession(runtime, storedAccount, user);

  runtime.addCleanup(
    runtime.services.auth.subscribe((account) => {
      const { session } = runtime.sessionStore.getState();
      if (!session || session.userId === account?.userId) return;
      showToast(runtime, runtime.i18n.t('sessionEnded', { ns: 'auth' }), 'info');
      runInBackground(runtime, signOut(session));
    }),
  );
}
