import { createRefusal, type UserBlock } from '@vieira/core';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { fetchUserInTransaction } from '../common/documents';
import type { FunctionServices } from '../FunctionServices';
import { getBlockReference } from './connectionDocuments';
import { disconnectUser } from './deleteConnection';

function setMutuallyHidden(
  firestore: Firestore,
  transaction: Transaction,
  [userId, otherId]: [string, string],
  isHidden: boolean,
): void {
  const buildChange = (id: string) => ({
    hiddenUserIds: isHidden ? FieldValue.arrayUnion(id) : FieldValue.arrayRemove(id),
  });
  transaction.update(firestore.collection('users').doc(userId), buildChange(otherId));
  transaction.update(firestore.collection('users').doc(otherId), buildChange(userId));
}

/** Two users stay hidden from each other for as long as either blocks the other. */
export async function setUserBlocked(
  services: Pick<FunctionServices, 'clock' | 'firestore'>,
  ownerId: string,
  request: { userId: string; isBlocked: boolean; blockedAt?: number },
): Promise<null> {
  const { clock, firestore } = services;
  const { userId: blockedUserId, isBlocked, blockedAt = Infinity } = request;
  if (blockedUserId === ownerId) throw createRefusal('invalidRequest', 'userId is the caller');

  await firestore.runTransaction(async (transaction) => {
    const blockedUser = await fetchUserInTransaction(firestore, transaction, blockedUserId);
    if (!blockedUser) return;
    const reverseBlock = await transaction.get(
      getBlockReference(firestore, blockedUserId, ownerId),
    );

    const reference = getBlockReference(firestore, ownerId, blockedUserId);
    const currentBlock = await transaction.get(reference);
    if (Number(currentBlock.get('createdAt')) > blockedAt) return;

    const { displayName } = blockedUser;
    const block: UserBlock = { ownerId, blockedUserId, displayName, createdAt: clock.getTime() };
    if (isBlocked) transaction.set(reference, block);
    else transaction.delete(reference);
    const isHidden = isBlocked || reverseBlock.exists;
    setMutuallyHidden(firestore, transaction, [ownerId, blockedUserId], isHidden);
  });
  if (isBlocked) await disconnectUser(services, ownerId, { userId: blockedUserId });
  return null;
}
