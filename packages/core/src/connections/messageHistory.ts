import { sortBy, unionBy } from 'es-toolkit';
import * as z from 'zod';
import { timestampSchema } from '../common';
import { messageSchema, type Message } from './connection';

export const MESSAGE_PAGE_SIZE = 30;

/** A phone's copy of one conversation. */
export const messageHistorySchema = z.object({
  /** Oldest first. */
  messages: z.array(messageSchema),
  /** No message is missing between the first one and this time. */
  completeUntil: timestampSchema,
  hasOlderMessages: z.boolean(),
});
export type MessageHistory = z.infer<typeof messageHistorySchema>;

export const EMPTY_MESSAGE_HISTORY: MessageHistory = {
  messages: [],
  completeUntil: 0,
  hasOlderMessages: false,
};

export function addMessages(history: MessageHistory, messages: readonly Message[]): MessageHistory {
  const allMessages = unionBy(messages, history.messages, ({ id }) => id);
  return { ...history, messages: sortBy(allMessages, ['sentAt', 'id']) };
}

/**
 * Adds the newest page, given newest first. If messages may be missing between `history` and the
 * page, the earlier ones are dropped, so that paging backwards fetches every message.
 */
export function addNewestPage(history: MessageHistory, page: readonly Message[]): MessageHistory {
  const oldestSentAt = page.at(-1)?.sentAt ?? 0;
  const hasGap = page.length === MESSAGE_PAGE_SIZE && oldestSentAt > history.completeUntil;
  const { messages } = addMessages(history, page);
  return {
    messages: hasGap ? messages.filter(({ sentAt }) => sentAt >= oldestSentAt) : messages,
    completeUntil: Math.max(history.completeUntil, page[0]?.sentAt ?? 0),
    hasOlderMessages: hasGap || history.hasOlderMessages,
  };
}

export function addOlderPage(history: MessageHistory, page: readonly Message[]): MessageHistory {
  return { ...addMessages(history, page), hasOlderMessages: page.length === MESSAGE_PAGE_SIZE };
}

export function truncateHistory(history: MessageHistory, maxCount: number): MessageHistory {
  if (history.messages.length <= maxCount) return history;
  return { ...history, messages: history.messages.slice(-maxCount), hasOlderMessages: true };
}
