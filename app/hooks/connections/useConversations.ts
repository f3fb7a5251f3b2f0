import { getOtherMember, hasUnreadMessage, type Connection, type Person } from '@vieira/core';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import {
  connectionCache,
  getConnectionStatusStore,
} from '../../controllers/connections/connectionStores';
import { listQueuedMessages, type QueuedMessage } from '../../controllers/connections/messages';
import { listQueuedDisconnections } from '../../controllers/connections/moderation';
import type { ListenerStatus } from '../../controllers/sync/watchWithStatus';
import { useQueuedOperations } from '../useQueuedOperations';
import { useIsOnline } from '../useRuntime';
import { useSession, useSessionStore } from '../useSession';
import { useHiddenUserIds } from './useHiddenUserIds';

export interface Conversation extends Connection {
  person: Person;
  isUnread: boolean;
  queuedMessages: QueuedMessage[];
}

/** Returns the user's conversations, most recently active first. */
export function useConversations(): Conversation[] {
  const userId = useSession()?.userId;
  const cache = useSessionStore(connectionCache.getStore, (state) => state);
  const hiddenUserIds = useHiddenUserIds();
  const operations = useQueuedOperations();

  return useMemo(() => {
    if (!cache || userId === undefined) return [];
    const disconnectedIds = listQueuedDisconnections(operations).map((item) => item.userId);
    const queuedMessages = listQueuedMessages(operations);
    const conversations = cache.connections
      .map((connection): Conversation => {
        const { pairId } = connection;
        return {
          ...connection,
          person: getOtherMember(connection, userId),
          isUnread: hasUnreadMessage(connection, userId, cache.localReadUntil[pairId]),
          queuedMessages: queuedMessages.filter((message) => message.pairId === pairId),
        };
      })
      .filter(
        ({ person }) =>
          !hiddenUserIds.has(person.userId) && !disconnectedIds.includes(person.userId),
      );
    return orderBy(
      conversations,
      [({ lastMessage, createdAt }) => lastMessage?.sentAt ?? createdAt],
      ['desc'],
    );
  }, [cache, userId, hiddenUserIds, operations]);
}

export function useConversationsStatus(): ListenerStatus {
  const status = useSessionStore(getConnectionStatusStore, (state) => state.status);
  return useIsOnline() ? (status ?? 'loading') : 'offline';
}
