import { FieldValue } from 'firebase-admin/firestore';
import { deleteQueryResults } from '../common/deleteQueryResults';
import type { FunctionServices } from '../FunctionServices';
import { deleteAllConnections } from './deleteConnection';

const USER_ID_FIELDS = [
  ['messages', 'senderId'],
  ['connectTokens', 'ownerId'],
  ['userBlocks', 'ownerId'],
  ['userBlocks', 'blockedUserId'],
  ['abuseReports', 'reporterId'],
  ['abuseReports', 'reportedUserId'],
] as const;

/** Deletes the user's conversations, tokens, blocks and reports, on both sides. Idempotent. */
export async function eraseConnectionData(
  { firestore }: Pick<FunctionServices, 'firestore'>,
  userId: string,
): Promise<void> {
  await deleteAllConnections(firestore, userId);
  for (const [collection, field] of USER_ID_FIELDS) {
    await deleteQueryResults(firestore.collection(collection).where(field, '==', userId));
  }
  const otherUsers = firestore.collection('users').where('hiddenUserIds', 'array-contains', userId);
  for (const { ref } of (await otherUsers.get()).docs) {
    await ref.update({ hiddenUserIds: FieldValue.arrayRemove(userId) });
  }
}
