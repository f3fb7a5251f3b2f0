import {
  createPostCallable,
  createRefusal,
  deletePostCallable,
  getRefusalReason,
  POST_LIFETIME_MS,
  POST_REFUSAL_REASONS,
  postRequestSchema,
  timestampSchema,
  type BulletinPost,
} from '@vieira/core';
import { omit } from 'es-toolkit';
import type { Session } from '../session/Session';
import { defineOperation } from '../sync/defineOperation';
import { listQueuedItems, type QueuedOperations } from '../sync/queuedItems';
import { getRecordKey } from '../sync/uploadRecord';
import type { OnRouteLocation } from './trailLocation';
import { postCache, trailFlags } from './trailStores';

const queuedPostSchema = postRequestSchema.extend({ writtenAt: timestampSchema });
const deletionSchema = deletePostCallable.requestSchema;

/** A post and its deletion share a key, so that deleting cancels a post that is still queued. */
const getPostKey = (postId: string) => `bulletinPosts/${postId}`;

/** Applies the server's answer at once, because the listener may be closed or late. */
function replaceCachedPost(session: Session, postId: string, post: BulletinPost | null): void {
  postCache.getStore(session).setState(({ posts, refusalReasons }) => ({
    posts: [...(post ? [post] : []), ...posts.filter(({ id }) => id !== postId)],
    refusalReasons: omit(refusalReasons, [postId]),
  }));
}

export const createPostOperation = defineOperation({
  type: 'createPost',
  payloadSchema: queuedPostSchema,
  async send(session, { writtenAt, ...queuedPost }) {
    const { clock, functionClient } = session.services;
    try {
      if (clock.getTime() - writtenAt >= POST_LIFETIME_MS) {
        throw createRefusal('outdated', `writtenAt ${writtenAt} is older than a post's lifetime`);
      }
      const request = { ...queuedPost, hasAcceptedRules: true } as const;
      const post = await functionClient.callFunction(createPostCallable, request);
      replaceCachedPost(session, post.id, post);
    } catch (error) {
      const reason = getRefusalReason(error, POST_REFUSAL_REASONS);
      if (reason) {
        postCache.getStore(session).setState(({ refusalReasons }) => ({
          refusalReasons: { ...refusalReasons, [queuedPost.id]: reason },
        }));
      }
      throw error;
    }
  },
});

export const deletePostOperation = defineOperation({
  type: 'deletePost',
  payloadSchema: deletionSchema,
  async send(session, { id }) {
    await session.services.functionClient.callFunction(deletePostCallable, { id });
    replaceCachedPost(session, id, null);
  },
});

export function acceptCommunityRules(session: Session): void {
  trailFlags.getStore(session).setState({ hasAcceptedRules: true });
}

export function createPost(
  session: Session,
  { walk, kmAlong }: OnRouteLocation,
  text: string,
): Promise<void> {
  const id = session.services.createId();
  return createPostOperation.enqueue(session, {
    key: getPostKey(id),
    payload: queuedPostSchema.parse({
      id,
      walkId: walk.id,
      kmAlong,
      text,
      writtenAt: session.services.clock.getTime(),
    }),
    dependsOn: [getRecordKey('walks', walk.id)],
    group: 'bulletinPosts',
  });
}

export function deletePost(session: Session, id: string): Promise<void> {
  return deletePostOperation.enqueue(session, {
    key: getPostKey(id),
    payload: { id },
    priority: 'urgent',
  });
}

export function listQueuedPosts(operations: QueuedOperations) {
  return listQueuedItems(operations, createPostOperation.type, queuedPostSchema);
}
export type QueuedPost = ReturnType<typeof listQueuedPosts>[number];

export function listQueuedPostDeletions(operations: QueuedOperations) {
  return listQueuedItems(operations, deletePostOperation.type, deletionSchema);
}
