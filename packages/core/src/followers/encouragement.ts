import type * as z from 'zod';
import { createTextSchema, idSchema, ownedRecordSchema, timestampSchema } from '../common';

export const MAX_SENDER_NAME_LENGTH = 40;
export const MAX_ENCOURAGEMENT_LENGTH = 500;
/** For each link, in any 24 hours. */
export const MAX_ENCOURAGEMENTS_PER_DAY = 30;

export const encouragementSchema = ownedRecordSchema.extend({
  walkId: idSchema,
  inviteId: idSchema,
  senderName: createTextSchema(1, MAX_SENDER_NAME_LENGTH),
  text: createTextSchema(1, MAX_ENCOURAGEMENT_LENGTH),
  sentAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Encouragement = z.infer<typeof encouragementSchema>;
