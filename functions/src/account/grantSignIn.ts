import type { SignInGrant } from '@vieira/core';
import type { UserRecord } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteQueryResults } from '../common/deleteQueryResults';
import { fetchUser } from '../common/documents';
import { createToken } from '../common/tokens';
import type { FunctionServices } from '../FunctionServices';
import { ignoreUserNotFound } from './ignoreUserNotFound';
import { revokeSessions } from './sessionRevocations';

/** Ends what an earlier holder of the account could have set up to watch its next holder. */
async function revokeSharing({ firestore }: FunctionServices, ownerId: string): Promise<void> {
  const user = await firestore.collection('users').doc(ownerId).get();
  const invites = await firestore.collection('followInvites').where('ownerId', '==', ownerId).get();
  const batch = firestore.batch();
  for (const invite of invites.docs.filter((snapshot) => snapshot.get('status') === 'active')) {
    batch.update(invite.ref, {
      status: 'revoked',
      // A phone keeps its own copy unless the server's has a higher `updatedAt`.
      updatedAt: FieldValue.increment(1),
      syncedAt: FieldValue.serverTimestamp(),
    });
  }
  if (user.exists) batch.update(user.ref, { visibleOnTrail: false });
  batch.delete(firestore.collection('presence').doc(ownerId));
  await batch.commit();
  await deleteQueryResults(firestore.collection('pushTokens').where('ownerId', '==', ownerId));
}

/** `emailVerified` is set last, so that the next code repeats an interrupted revocation. */
async function revokeEarlierAccess(services: FunctionServices, account: UserRecord): Promise<void> {
  const providerIds = account.providerData.map(({ providerId }) => providerId);
  await services.auth.updateUser(account.uid, {
    password: createToken(),
    providersToUnlink: providerIds.filter((providerId) => providerId !== 'password'),
  });
  await revokeSessions(services, account.uid);
  await revokeSharing(services, account.uid);
  await services.auth.updateUser(account.uid, { emailVerified: true });
}

/** Returns a custom token for the proven owner of `email`, creating the account if necessary. */
export async function grantSignIn(services: FunctionServices, email: string): Promise<SignInGrant> {
  const { auth, firestore } = services;
  const account =
    (await auth.getUserByEmail(email).catch(ignoreUserNotFound)) ??
    (await auth.createUser({ email, emailVerified: true }));
  // Password sign-up proves no address, so someone else may have registered this one.
  if (!account.emailVerified) await revokeEarlierAccess(services, account);
  return {
    customToken: await auth.createCustomToken(account.uid),
    isNewAccount: (await fetchUser(firestore, account.uid)) === null,
    wasAccessRevoked: !account.emailVerified,
  };
}
