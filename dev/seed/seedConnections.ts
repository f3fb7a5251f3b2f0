import { MINUTE_MS, type Connection, type Message, type Person } from '@vieira/core';
import { Timestamp } from 'firebase-admin/firestore';
import { createToken } from '../../functions/src/common/tokens';
import {
  buildConnection,
  getConnectionReference,
} from '../../functions/src/connections/connectionDocuments';
import {
  buildTokenDocument,
  getTokenReference,
} from '../../functions/src/connections/connectTokens';
import type { AdminClients } from './seedRecords';

interface SeedMessage {
  sender: Person;
  text: string;
  ageMinutes: number;
}

/** `messages` are oldest first. Neither member has read them. */
export async function seedConnection(
  { firestore }: AdminClients,
  members: [Person, Person],
  messages: readonly SeedMessage[] = [],
): Promise<Connection> {
  const now = Date.now();
  const createdAt = now - ((messages[0]?.ageMinutes ?? 0) + 5) * MINUTE_MS;
  const connection = buildConnection(...members, createdAt);
  const { pairId } = connection;
  const batch = firestore.batch();
  for (const [index, { sender, text, ageMinutes }] of messages.entries()) {
    const id = `${pairId}-${index}`;
    const sentAt = now - ageMinutes * MINUTE_MS;
    const message: Message = { id, pairId, senderId: sender.userId, text, sentAt };
    batch.set(firestore.collection('messages').doc(id), {
      ...message,
      sentAt: Timestamp.fromMillis(sentAt),
    });
    connection.lastMessage = message;
    connection.lastSentAt[sender.userId] = sentAt;
  }
  await batch.set(getConnectionReference(firestore, pairId), connection).commit();
  return connection;
}

/** Returns the token. `formatConnectCode` turns it into the text of a QR code. */
export async function seedConnectToken(
  { firestore }: AdminClients,
  ownerId: string,
  { token = createToken(), createdAt = Date.now() } = {},
): Promise<string> {
  await getTokenReference(firestore, token).set(buildTokenDocument(ownerId, createdAt));
  return token;
}
