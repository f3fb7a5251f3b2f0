import {
  disconnectUserCallable,
  personSchema,
  reportAbuseCallable,
  setUserBlockedCallable,
  type Person,
  type ReportRequest,
} from '@vieira/core';
import { union } from 'es-toolkit';
import * as z from 'zod';
import type { Session } from '../session/Session';
import { receiveUserFields } from '../session/userSettings';
import { defineOperation } from '../sync/defineOperation';
import { listQueuedItems, type QueuedOperations } from '../sync/queuedItems';
import type { ListenerEvents } from '../sync/watchWithStatus';
import { blockCache, connectionCache } from './connectionStores';
import { receiveConnections } from './receiveConnections';

/** One group, so that a report copies its evidence before a later block deletes the messages. */
const QUEUE_OPTIONS = { priority: 'urgent', group: 'moderation' } as const;

const blockChangeSchema = personSchema.extend({ isBlocked: z.boolean() });

function removeCachedConnection(session: Session, userId: string): void {
  const { connections } = connectionCache.getStore(session).getState();
  receiveConnections(
    session,
    connections.filter(({ memberIds }) => !memberIds.includes(userId)),
  );
}

export const setUserBlockedOperation = defineOperation({
  type: 'setUserBlocked',
  payloadSchema: blockChangeSchema,
  async send(session, { userId, isBlocked }) {
    const knownBlock = blockCache
      .getStore(session)
      .getState()
      .blocks.find(({ blockedUserId }) => blockedUserId === userId);
    await session.services.functionClient.callFunction(setUserBlockedCallable, {
      userId,
      isBlocked,
      ...(!isBlocked && knownBlock && { blockedAt: knownBlock.createdAt }),
    });
    // The listeners may be late, and the change must not revert when it leaves the queue.
    if (isBlocked) {
      removeCachedConnection(session, userId);
      const hiddenUserIds = union(session.userStore.getState().hiddenUserIds, [userId]);
      await receiveUserFields(session, { hiddenUserIds });
    } else {
      blockCache.getStore(session).setState(({ blocks }) => ({
        blocks: blocks.filter(({ blockedUserId }) => blockedUserId !== userId),
      }));
    }
  },
});

export const disconnectUserOperation = defineOperation({
  type: 'disconnectUser',
  payloadSchema: disconnectUserCallable.requestSchema,
  async send(session, request) {
    await session.services.functionClient.callFunction(disconnectUserCallable, request);
    removeCachedConnection(session, request.userId);
  },
});

export const reportAbuseOperation = defineOperation({
  type: 'reportAbuse',
  payloadSchema: reportAbuseCallable.requestSchema,
  async send({ services }, request) {
    await services.functionClient.callFunction(reportAbuseCallable, request);
  },
});

export function setUserBlocked(
  session: Session,
  { userId, displayName }: Person,
  isBlocked: boolean,
): Promise<void> {
  return setUserBlockedOperation.enqueue(session, {
    ...QUEUE_OPTIONS,
    key: `userBlocks/${userId}`,
    payload: { userId, displayName, isBlocked },
  });
}

export function disconnectUser(session: Session, userId: string): Promise<void> {
  return disconnectUserOperation.enqueue(session, {
    ...QUEUE_OPTIONS,
    key: `disconnect/${userId}`,
    payload: { userId },
  });
}

export function reportAbuse(session: Session, report: Omit<ReportRequest, 'id'>): Promise<void> {
  const id = session.services.createId();
  return reportAbuseOperation.enqueue(session, {
    ...QUEUE_OPTIONS,
    key: `abuseReports/${id}`,
    payload: { ...report, id },
  });
}

export function listQueuedBlockChanges(operations: QueuedOperations) {
  return listQueuedItems(operations, setUserBlockedOperation.type, blockChangeSchema);
}

export function listQueuedDisconnections(operations: QueuedOperations) {
  return listQueuedItems(
    operations,
    disconnectUserOperation.type,
    disconnectUserCallable.requestSchema,
  );
}

/** Adds the blocks that are still queued, so that a block takes effect offline too. */
export function addQueuedBlocks(
  hiddenUserIds: readonly string[],
  operations: QueuedOperations,
): Set<string> {
  const queuedBlocks = listQueuedBlockChanges(operations).filter(({ isBlocked }) => isBlocked);
  return new Set([...hiddenUserIds, ...queuedBlocks.map(({ userId }) => userId)]);
}

export function getHiddenUserIds({ queue, userStore }: Session): Set<string> {
  return addQueuedBlocks(userStore.getState().hiddenUserIds, queue.store.getState().operations);
}

export function watchBlocks(session: Session, { onLive, onError }: ListenerEvents): () => void {
  return session.services.messageBackend.watchBlocks(
    session.userId,
    (blocks) => {
      blockCache.getStore(session).setState({ blocks });
      onLive();
    },
    onError,
  );
}
