import {
  buildPost,
  bulletinPostSchema,
  containsAbusiveWord,
  createRefusal,
  DAY_MS,
  MAX_POSTS_PER_DAY,
  roundSharedKm,
  walkSchema,
  type BulletinPost,
  type PostRequest,
} from '@vieira/core';
import { consumeRateLimit } from '../common/consumeRateLimit';
import { fetchUserInTransaction, parseRecord } from '../common/documents';
import type { FunctionServices } from '../FunctionServices';

/** A repeated request returns the stored post and does not count against the daily limit. */
export async function createPost(
  services: FunctionServices,
  userId: string,
  { id, walkId, kmAlong, text }: PostRequest,
): Promise<BulletinPost> {
  const { catalog, clock, firestore } = services;
  if (containsAbusiveWord(text)) throw createRefusal('abusiveText', 'text has an abusive word');

  const walk = parseRecord(await firestore.collection('walks').doc(walkId).get(), walkSchema);
  const hasStartedWalk = walk?.ownerId === userId && walk.status !== 'planned';
  const route = hasStartedWalk ? catalog.getRoute(walk.routeId) : null;
  if (!route || kmAlong > roundSharedKm(route.totalKm)) {
    throw createRefusal('notOnRoute', `Walk ${walkId} cannot post at kmAlong ${kmAlong}`);
  }

  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.collection('bulletinPosts').doc(id));
    const storedPost = bulletinPostSchema.safeParse(snapshot.data()).data;
    if (storedPost?.authorId === userId) return storedPost;
    const author = await fetchUserInTransaction(firestore, transaction, userId);
    if (snapshot.exists || !author) {
      throw createRefusal('invalidRequest', `User ${userId} cannot create post ${id}`);
    }

    await consumeRateLimit(services, transaction, {
      key: `post/${userId}`,
      maxCount: MAX_POSTS_PER_DAY,
      windowMs: DAY_MS,
    });
    const post = buildPost(route, {
      id,
      authorId: userId,
      authorName: author.displayName,
      kmAlong,
      text,
      createdAt: clock.getTime(),
    });
    transaction.create(snapshot.ref, post);
    return post;
  });
}
