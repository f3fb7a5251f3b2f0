import * as z from 'zod';
import { createTextSchema, defineCallable, idSchema, timestampSchema } from '../common';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageTextSchema = createTextSchema(1, MAX_MESSAGE_LENGTH);

export const messageSchema = z.object({
  id: idSchema,
  pairId: idSchema,
  senderId: idSchema,
  text: z.string(),
  /** Server time, so that both members see one order whatever their clocks say. */
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The document `connections/{pairId}`. */
export const connectionSchema = z.object({
  pairId: idSchema,
  /** The user who showed the code, then the user who scanned it. */
  memberIds: z.tuple([idSchema, idSchema]),
  displayNames: z.record(idSchema, z.string()),
  createdAt: timestampSchema,
  lastMessage: messageSchema.nullable(),
  /** For each member, `sentAt` of the last message that they have sent. */
  lastSentAt: z.record(idSchema, timestampSchema).default({}),
  /** For each member, `sentAt` of the last message that they have read. */
  readUntil: z.record(idSchema, timestampSchema),
});
export type Connection = z.infer<typeof connectionSchema>;

export const personSchema = z.object({ userId: idSchema, displayName: z.string() });
export type Person = z.infer<typeof personSchema>;

export function getOtherMember({ memberIds, displayNames }: Connection, userId: string): Person {
  const otherId = memberIds[0] === userId ? memberIds[1] : memberIds[0];
  return { userId: otherId, displayName: displayNames[otherId] ?? '' };
}

/** Returns `sentAt` of the other member's last message, or 0 if there is none. */
export function getLastReceivedAt(connection: Connection, userId: string): number {
  return connection.lastSentAt[getOtherMember(connection, userId).userId] ?? 0;
}

/** `localReadUntil` is a read time that has not reached the server yet. */
export function hasUnreadMessage(
  connection: Connection,
  userId: string,
  localReadUntil = 0,
): boolean {
  const readUntil = Math.max(connection.readUntil[userId] ?? 0, localReadUntil);
  return getLastReceivedAt(connection, userId) > readUntil;
}

export const markConversationReadCallable = defineCallable(
  'markConversationRead',
  z.object({ pairId: idSchema, readUntil: timestampSchema }),
  z.null(),
);

export const disconnectUserCallable = defineCallable(
  'disconnectUser',
  z.object({ userId: idSchema }),
  z.null(),
);
