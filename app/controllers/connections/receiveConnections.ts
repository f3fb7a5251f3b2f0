import { hasUnreadMessage, type Connection } from '@vieira/core';
import { differenceBy, noop, omit } from 'es-toolkit';
import type { Session } from '../session/Session';
import { watchWithStatus } from '../sync/watchWithStatus';
import { connectionCache, getConnectionStatusStore, messageDrafts } from './connectionStores';
import { deleteHistory, fetchNewMessages } from './messageHistories';

/** Replaces the stored connections and erases what the phone holds of each one that has ended. */
export function receiveConnections(session: Session, connections: Connection[]): void {
  const store = connectionCache.getStore(session);
  // A pair that reconnects keeps its id but starts a new conversation.
  const endedPairIds = differenceBy(
    store.getState().connections,
    connections,
    ({ pairId, createdAt }) => `${pairId}/${createdAt}`,
  ).map(({ pairId }) => pairId);

  store.setState(({ localReadUntil }) => ({
    connections,
    localReadUntil: omit(localReadUntil, endedPairIds),
  }));
  for (const pairId of endedPairIds) {
    messageDrafts.getStore(session).setState((drafts) => omit(drafts, [pairId]), true);
    void deleteHistory(session, pairId).catch(noop);
  }
}

/** Listens for the whole session, because the tab bar shows the unread count on every screen. */
export function pullConnections(session: Session): void {
  const { runtime, services, userId } = session;

  function handleConnections(connections: Connection[]): void {
    receiveConnections(session, connections);
    for (const connection of connections) {
      // After a failure, opening the conversation fetches the same messages.
      if (hasUnreadMessage(connection, userId))
        void fetchNewMessages(session, connection).catch(noop);
    }
  }

  const stopWatching = watchWithStatus(
    runtime,
    ({ onLive, onError }) =>
      services.messageBackend.watchConnections(
        userId,
        (connections) => {
          handleConnections(connections);
          onLive();
        },
        onError,
      ),
    (status) => getConnectionStatusStore(session).setState({ status }),
  );
  session.addCleanup(stopWatching);
}
