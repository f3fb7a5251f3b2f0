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

const contentShape = {
  text: createTextSchema(0, MAX_ENTRY_LENGTH),
  /** May include photos that were deleted later, which readers skip. */
  photoIds: z.array(idSchema).max(MAX_ENTRY_PHOTO_COUNT),
  date: localDateSchema,
};

/** The fields that the editor changes. An entry needs text or a photo. */
export const entryContentSchema = z
  .object(contentShape)
  .refine(({ text, photoIds }) => text !== '' || photoIds.length > 0, {
    path: ['text'],
    error: 'required',
  });
export type EntryContent = z.infer<typeof entryContentSchema>;

export const journalEntrySchema = ownedRecordSchema.extend({
  ...contentShape,
  walkId: idSchema,
  createdAt: timestampSchema,
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;
