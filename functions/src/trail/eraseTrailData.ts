import { deleteQueryResults } from '../common/deleteQueryResults';
import type { FunctionServices } from '../FunctionServices';

/** Deletes the user's presence and posts. Idempotent. */
export async function eraseTrailData(
  { firestore }: Pick<FunctionServices, 'firestore'>,
  userId: string,
): Promise<void> {
  await firestore.collection('presence').doc(userId).delete();
  await deleteQueryResults(firestore.collection('bulletinPosts').where('authorId', '==', userId));
}
