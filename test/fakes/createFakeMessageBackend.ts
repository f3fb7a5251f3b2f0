import {
  AppError,
  MESSAGE_PAGE_SIZE,
  type Clock,
  type Connection,
  type Message,
  type UserBlock,
} from '@vieira/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MessageBackend, MessageBound } from '../../app/services/messages/MessageBackend';
import { createFakeListWatcher } from './createFakeListWatcher';

interface ServerState {
  connections: Connection[];
  blocks: UserBlock[];
  /** Oldest first. */
  messages: Message[];
}

interface FakeMessageBackend extends MessageBackend {
  store: StoreApi<ServerState>;
}

function selectPage(
  { messages }: ServerState,
  pairId: string,
  bound: MessageBound = { sentAfter: 0 },
): Message[] {
  return messages
    .filter((message) => message.pairId === pairId)
    .filter(({ sentAt }) =>
      'olderThan' in bound ? sentAt < bound.olderThan.sentAt : sentAt > bound.sentAfter,
    )
    .slice(-MESSAGE_PAGE_SIZE)
    .reverse();
}

export function createFakeMessageBackend({ clock }: { clock: Clock }): FakeMessageBackend {
  const store = createStore<ServerState>(() => ({ connections: [], blocks: [], messages: [] }));
  return {
    store,
    watchConnections: createFakeListWatcher(store, ({ connections }, userId) =>
      connections.filter(({ memberIds }) => memberIds.includes(userId)),
    ),
    watchBlocks: createFakeListWatcher(store, ({ blocks }, userId) =>
      blocks.filter(({ ownerId }) => ownerId === userId),
    ),
    watchNewestMessages: createFakeListWatcher(store, selectPage),
    fetchMessages: (pairId, bound) => Promise.resolve(selectPage(store.getState(), pairId, bound)),
    createMessage(fields) {
      const { connections, messages } = store.getState();
      if (!connections.some(({ pairId }) => pairId === fields.pairId)) {
        return Promise.reject(new AppError('denied', `No connection has pairId ${fields.pairId}`));
      }
      const storedMessage = messages.find(({ id }) => id === fields.id);
      if (storedMessage) return Promise.resolve(storedMessage);
      const sentAt = Math.max(clock.getTime(), (messages.at(-1)?.sentAt ?? 0) + 1);
      const message = { ...fields, sentAt };
      store.setState({ messages: [...messages, message] });
      return Promise.resolve(message);
    },
  };
}
