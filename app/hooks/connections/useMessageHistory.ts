import { useIsFocused } from '@react-navigation/native';
import type { MessageHistory } from '@vieira/core';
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
import type { ListenerEvents } from '../../controllers/trail/watchWithStatus';
import { useListener, type Listener } from '../trail/useListener';
import type { Conversation } from './useConversations';

/** Follows a conversation and marks it read while it is on screen. `history` is null until loaded. */
export function useMessageHistory(
  session: Session,
  { pairId, isUnread, lastMessage }: Conversation,
): { history: MessageHistory | null; listener: Listener } {
  const { runtime } = session;
  const history = useStore(getHistoryStore(session), (histories) => histories[pairId] ?? null);
  const isForeground = useStore(runtime.deviceStore, (state) => state.isForeground);
  const isOnScreen = useIsFocused() && isForeground;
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

  const shownUntil = history?.messages.find(({ id }) => id === lastMessage?.id)?.sentAt;
  useEffect(() => {
    if (!isOnScreen || !isUnread || shownUntil === undefined) return;
    runInBackground(runtime, markConversationRead(session, pairId, shownUntil));
  }, [runtime, session, pairId, isOnScreen, isUnread, shownUntil]);

  return { history, listener };
}
