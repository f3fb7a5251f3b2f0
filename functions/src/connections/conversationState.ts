import { connectionSchema, getOtherMember, messageSchema, type Message } from '@vieira/core';
import { FieldPath, Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { FunctionServices } from '../FunctionServices';
import { sendPushToUser } from '../push/sendPushToUser';
import { getConnectionReference } from './connectionDocuments';

export function parseMessage(snapshot: DocumentSnapshot): Message {
  const timestamp = z
    .custom<Timestamp>((value) => value instanceof Timestamp)
    .parse(snapshot.get('sentAt'));
  return messageSchema.parse({ ...snapshot.data(), sentAt: timestamp.toMillis() });
}

/**
 * Records `message` in its connection and notifies its recipient. A redelivered or
 * overtaken trigger event changes nothing and sends no push.
 */
export async function announceMessage(services: FunctionServices, message: Message): Promise<void> {
  const { firestore } = services;
  const { pairId, senderId, sentAt, text } = message;
  const updatedConnection = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getConnectionReference(firestore, pairId));
    if (!snapshot.exists) return null;
    const connection = connectionSchema.parse(snapshot.data());
    if (sentAt <= (connection.lastSentAt[senderId] ?? 0)) return null;
    const isLastMessage = sentAt > (connection.lastMessage?.sentAt ?? 0);
    transaction.update(snapshot.ref, {
      lastMessage: isLastMessage ? message : connection.lastMessage,
      lastSentAt: { ...connection.lastSentAt, [senderId]: sentAt },
    });
    return connection;
  });
  if (!updatedConnection) return;

  const recipient = getOtherMember(updatedConnection, senderId);
  const sender = getOtherMember(updatedConnection, recipient.userId);
  await sendPushToUser(services, recipient.userId, () => ({
    title: sender.displayName,
    body: text,
    payload: { pairId },
  }));
}

export async function markConversationRead(
  { firestore }: FunctionServices,
  userId: string,
  { pairId, readUntil }: { pairId: string; readUntil: number },
): Promise<null> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getConnectionReference(firestore, pairId));
    const connection = connectionSchema.safeParse(snapshot.data()).data;
    if (!connection?.memberIds.includes(userId)) return;
    const latestReadUntil = Math.max(readUntil, connection.readUntil[userId] ?? 0);
    transaction.update(snapshot.ref, new FieldPath('readUntil', userId), latestReadUntil);
  });
  return null;
}
