import {
  addMessages,
  idSchema,
  markConversationReadCallable,
  messageTextSchema,
} from '@vieira/core';
import * as z from 'zod';
import type { Session } from '../session/Session';
import { defineOperation } from '../sync/defineOperation';
import { listQueuedItems, type QueuedOperations } from '../sync/queuedItems';
import { connectionCache } from './connectionStores';
import { updateHistory } from './messageHistories';

const queuedMessageSchema = z.object({ id: idSchema, pairId: idSchema, text: messageTextSchema });

export const sendMessageOperation = defineOperation({
  type: 'sendMessage',
  payloadSchema: queuedMessageSchema,
  async send(session, queuedMessage) {
    const { messageBackend } = session.services;
    const message = await messageBackend.createMessage({
      ...queuedMessage,
      senderId: session.userId,
    });
    await updateHistory(session, message.pairId, (history) => addMessages(history, [message]));
  },
});

export const markConversationReadOperation = defineOperation({
  type: 'markConversationRead',
  payloadSchema: markConversationReadCallable.requestSchema,
  async send({ services }, request) {
    await services.functionClient.callFunction(markConversationReadCallable, request);
  },
});

export function sendMessage(session: Session, pairId: string, text: string): Promise<void> {
  const id = session.services.createId();
  return sendMessageOperation.enqueue(session, {
    key: `messages/${id}`,
    payload: queuedMessageSchema.parse({ id, pairId, text }),
    group: `messages/${pairId}`,
  });
}

export function listQueuedMessages(operations: QueuedOperations) {
  return listQueuedItems(operations, sendMessageOperation.type, queuedMessageSchema);
}
export type QueuedMessage = ReturnType<typeof listQueuedMessages>[number];

/** `readUntil` is `sentAt` of the newest received message. */
export async function markConversationRead(
  session: Session,
  pairId: string,
  readUntil: number,
): Promise<void> {
  const store = connectionCache.getStore(session);
  const { localReadUntil } = store.getState();
  if (readUntil <= (localReadUntil[pairId] ?? 0)) return;
  store.setState({ localReadUntil: { ...localReadUntil, [pairId]: readUntil } });
  await markConversationReadOperation.enqueue(session, {
    key: `readUntil/${pairId}`,
    payload: { pairId, readUntil },
    // The bulk lane, so that a function's cold start never delays the reply.
    priority: 'bulk',
  });
}
