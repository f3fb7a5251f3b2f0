import { getLastReceivedAt, type MessageHistory } from '@vieira/core';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import {
  getHistoryStore,
  loadHistory,
  watchHistory,
} from '../../controllers/connections/messageHistories';
import { markConversationRead } from '../../controllers/connections/messages';
import { runInBackground } from '../../controllers/runtime/toasts';
import type { Session } from '../../controllers/session/Session';
import type { ListenerEvents } from '../../controllers/sync/watchWithStatus';
import { useIsOnScreen } from '../useIsOnScreen';
import { useListener, type Listener } from '../useListener';
import type { Conversation } from './useConversations';

/** Follows a conversation and marks it read while it is on screen. `history` is null until loaded. */
export function useMessageHistory(
  session: Session,
  conversation: Conversation,
): { history: MessageHistory | null; listener: Listener } {
  const { runtime } = session;
  const { pairId, isUnread } = conversation;
  const history = useStore(getHistoryStore(session), (histories) => histories[pairId] ?? null);
  const isOnScreen = useIsOnScreen();
  const listener = useListener(
    useCallback(
      (owner: Session, events: ListenerEvents) => watchHistory(owner, pairId, events),
      [pairId],
    ),
  );

  useEffect(
    () => runInBackground(runtime, loadHistory(session, pairId)),
    [runtime, session, pairId],
  );

  const receivedAt = getLastReceivedAt(conversation, session.userId);
  const shouldMarkRead = isOnScreen && isUnread && receivedAt <= (history?.completeUntil ?? 0);
  useEffect(() => {
    if (shouldMarkRead) runInBackground(runtime, markConversationRead(session, pairId, receivedAt));
  }, [runtime, session, pairId, shouldMarkRead, receivedAt]);

  return { history, listener };
}
