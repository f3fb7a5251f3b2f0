import { getLocalDate, MINUTE_MS, type Message } from '@vieira/core';
import { differenceBy } from 'es-toolkit';
import type { QueuedMessage } from '../../controllers/connections/messages';

/** Consecutive messages of one sender within this interval share one time label. */
const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface MessageRow {
  message: Message | QueuedMessage;
  /** The local date, on the first row of each day. */
  separatorDate: string | null;
  /** True if the time or the delivery status is shown under this row. */
  isGroupEnd: boolean;
}

function isSameGroup(message: MessageRow['message'], next: MessageRow['message']): boolean {
  if ('queueKey' in message) return 'queueKey' in next && !message.hasFailed && !next.hasFailed;
  if ('queueKey' in next) return false;
  return message.senderId === next.senderId && next.sentAt - message.sentAt < GROUP_INTERVAL_MS;
}

/** Returns the stored messages followed by the queued ones, which count as sent at `now`. */
export function buildMessageRows(
  storedMessages: readonly Message[],
  queuedMessages: readonly QueuedMessage[],
  now: number,
): MessageRow[] {
  const getDate = (message: MessageRow['message']) =>
    getLocalDate('queueKey' in message ? now : message.sentAt);
  const messages = [
    ...storedMessages,
    ...differenceBy(queuedMessages, storedMessages, ({ id }) => id),
  ];

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const next = messages[index + 1];
    const date = getDate(message);
    return {
      message,
      separatorDate: previous && getDate(previous) === date ? null : date,
      isGroupEnd: !next || !isSameGroup(message, next),
    };
  });
}
