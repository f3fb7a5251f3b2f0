import * as z from 'zod';
import { timestampSchema } from './time';

export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** Fields of every record that syncs between a user's phones and Firestore. */
export const ownedRecordSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  /** Increases with each edit by the owner. Of two conflicting edits, the higher value wins. */
  updatedAt: timestampSchema,
});
export type OwnedRecord = z.infer<typeof ownedRecordSchema>;

export const OWNED_COLLECTIONS = [
  'routes',
  'walks',
  'stageLogs',
  'photos',
  'journalEntries',
  'stamps',
  'places',
  'followInvites',
  'encouragements',
] as const;
export type OwnedCollection = (typeof OWNED_COLLECTIONS)[number];
