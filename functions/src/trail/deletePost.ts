import { createRefusal, POST_LIFETIME_MS } from '@vieira/core';
import type { FunctionServices } from '../FunctionServices';

/**
 * Leaves a tombstone, so that a `createPost` request that is still in flight cannot publish the
 * post afterwards. It has no `routeId`, so no list returns it, and it expires like a post.
 */
export async function deletePost(
  { clock, firestore }: FunctionServices,
  userId: string,
  { id }: { id: string },
): Promise<null> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.collection('bulletinPosts').doc(id));
    if (snapshot.exists && snapshot.get('authorId') !== userId) {
      throw createRefusal('invalidRequest', `User ${userId} is not the author of post ${id}`);
    }
    transaction.set(snapshot.ref, {
      authorId: userId,
      expiresAt: clock.getTime() + POST_LIFETIME_MS,
    });
  });
  return null;
}
