import { DAY_MS, SECOND_MS } from '@vieira/core';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { hashText } from '../common/tokens';
import type { FunctionServices } from '../FunctionServices';

export interface Caller {
  uid: string;
  /** `auth_time` is the time of the sign-in, in seconds. A token refresh does not change it. */
  token: { auth_time: number };
}

function getRevocationReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('sessionRevocations').doc(hashText(userId));
}

/** Ends every session. The document covers the hour for which issued ID tokens stay valid. */
export async function revokeSessions(
  { auth, clock, firestore }: Pick<FunctionServices, 'auth' | 'clock' | 'firestore'>,
  userId: string,
): Promise<void> {
  const now = clock.getTime();
  await auth.revokeRefreshTokens(userId);
  await getRevocationReference(firestore, userId).set({
    validFromSeconds: Math.floor(now / SECOND_MS),
    deleteAt: Timestamp.fromMillis(now + DAY_MS),
  });
}

export async function isSessionRevoked(firestore: Firestore, caller: Caller): Promise<boolean> {
  const revocation = await getRevocationReference(firestore, caller.uid).get();
  return revocation.exists && caller.token.auth_time < Number(revocation.get('validFromSeconds'));
}
