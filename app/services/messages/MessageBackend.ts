import type { Connection, Message, UserBlock } from '@vieira/core';
import type { WatchList } from '../firebase/createDocumentWatcher';

export type MessageBound = { olderThan: Message } | { sentAfter: number };

/** Each list of messages is one page of `MESSAGE_PAGE_SIZE`, newest first. */
export interface MessageBackend {
  /** Takes a user id. */
  watchConnections: WatchList<string, Connection>;
  /** Takes a user id. */
  watchBlocks: WatchList<string, UserBlock>;
  /** Takes a pair id. */
  watchNewestMessages: WatchList<string, Message>;
  fetchMessages: (pairId: string, bound: MessageBound) => Promise<Message[]>;
  /** Returns the stored message, also when an earlier request already stored it. */
  createMessage: (message: Omit<Message, 'sentAt'>) => Promise<Message>;
}
