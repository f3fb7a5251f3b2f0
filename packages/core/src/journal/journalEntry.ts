import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  ownedRecordSchema,
  timestampSchema,
} from '../common';

export const MAX_ENTRY_LENGTH = 5000;
export const MAX_ENTRY_PHOTO_COUNT = 20;

export const journalEntrySchema = ownedRecordSchema.extend({
  walkId: idSchema,
  text: createTextSchema(0, MAX_ENTRY_LENGTH),
  photoIds: z.array(idSchema).max(MAX_ENTRY_PHOTO_COUNT),
  date: localDateSchema,
  createdAt: timestampSchema,
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;
