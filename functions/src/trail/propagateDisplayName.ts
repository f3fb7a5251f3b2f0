import { FieldPath } from 'firebase-admin/firestore';
import { fetchUserInTransaction } from '../common/documents';
import { queryConnections } from '../connections/connectionDocuments';
import type { FunctionServices } from '../FunctionServices';

/**
 * Copies the user's name to every document that shows it to others. It reads the current name,
 * because trigger events arrive in no guaranteed order.
 */
export function propagateDisplayName(
  { firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [user, presence, posts, connections] = await Promise.all([
      fetchUserInTransaction(firestore, transaction, userId),
      transaction.get(firestore.collection('presence').doc(userId)),
      transaction.get(firestore.collection('bulletinPosts').where('authorId', '==', userId)),
      transaction.get(queryConnections(firestore, userId)),
    ]);
    if (!user) return;

    const { displayName } = user;
    if (presence.exists) transaction.update(presence.ref, { displayName });
    for (const { ref } of posts.docs) transaction.update(ref, { authorName: displayName });
    for (const { ref } of connections.docs) {
      transaction.update(ref, new FieldPath('displayNames', userId), displayName);
    }
  });
}
