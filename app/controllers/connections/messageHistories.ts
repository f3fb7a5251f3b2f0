import {
  addNewestPage,
  addOlderPage,
  EMPTY_MESSAGE_HISTORY,
  messageHistorySchema,
  truncateHistory,
  type Connection,
  type MessageHistory,
} from '@vieira/core';
import { isEqual, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from '../session/Session';
import type { ListenerEvents } from '../sync/watchWithStatus';
import { connectionCache } from './connectionStores';

/** Keeps a conversation of the longest messages under Android's 2 MB limit for one value. */
const MAX_STORED_MESSAGES = 200;

const getHistoryKey = (pairId: string) => `connections/messages/${pairId}`;

/** Histories by pair id, each read from storage on first use. */
export const getHistoryStore = memoizePerOwner((_session: Session) =>
  createStore<Partial<Record<string, MessageHistory>>>(() => ({})),
);

export async function loadHistory(session: Session, pairId: string): Promise<MessageHistory> {
  const store = getHistoryStore(session);
  const storedHistory = store.getState()[pairId]
    ? null
    : await session.storage.readValue(getHistoryKey(pairId), messageHistorySchema);
  const history = store.getState()[pairId] ?? storedHistory ?? EMPTY_MESSAGE_HISTORY;
  store.setState({ [pairId]: history });
  return history;
}

/** Does nothing if the connection has ended. */
export async function updateHistory(
  session: Session,
  pairId: string,
  update: (history: MessageHistory) => MessageHistory,
): Promise<void> {
  await loadHistory(session, pairId);
  const store = getHistoryStore(session);
  const previousHistory = store.getState()[pairId];
  const { connections } = connectionCache.getStore(session).getState();
  if (!previousHistory || !connections.some((connection) => connection.pairId === pairId)) return;

  const history = update(previousHistory);
  if (isEqual(history, previousHistory)) return;
  store.setState({ [pairId]: history });
  // The server has these messages, so a full disk loses only the offline copy.
  await session.storage
    .writeValue(getHistoryKey(pairId), truncateHistory(history, MAX_STORED_MESSAGES))
    .catch(noop);
}

export function deleteHistory(session: Session, pairId: string): Promise<void> {
  getHistoryStore(session).setState({ [pairId]: EMPTY_MESSAGE_HISTORY });
  return session.storage.removeValue(getHistoryKey(pairId));
}

export function watchHistory(
  session: Session,
  pairId: string,
  { onLive, onError }: ListenerEvents,
): () => void {
  return session.services.messageBackend.watchNewestMessages(
    pairId,
    (page) =>
      void updateHistory(session, pairId, (history) => addNewestPage(history, page)).then(
        onLive,
        noop,
      ),
    onError,
  );
}

export async function fetchOlderMessages(session: Session, pairId: string): Promise<void> {
  const [olderThan] = (await loadHistory(session, pairId)).messages;
  if (!olderThan) return;
  const page = await session.services.messageBackend.fetchMessages(pairId, { olderThan });
  await updateHistory(session, pairId, (history) =>
    history.messages[0]?.id === olderThan.id ? addOlderPage(history, page) : history,
  );
}

/** Stores new messages before their conversation is opened, so that they can be read offline. */
export async function fetchNewMessages(
  session: Session,
  { pairId, lastMessage }: Connection,
): Promise<void> {
  const { completeUntil } = await loadHistory(session, pairId);
  if (!lastMessage || lastMessage.sentAt <= completeUntil) return;
  const page = await session.services.messageBackend.fetchMessages(pairId, {
    sentAfter: completeUntil,
  });
  await updateHistory(session, pairId, (history) => addNewestPage(history, page));
}
