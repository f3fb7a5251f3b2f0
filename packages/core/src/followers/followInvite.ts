import * as z from 'zod';
import { createTextSchema, idSchema, ownedRecordSchema, timestampSchema } from '../common';

export const MAX_INVITE_LABEL_LENGTH = 40;

export const followInviteSchema = ownedRecordSchema.extend({
  walkId: idSchema,
  label: createTextSchema(1, MAX_INVITE_LABEL_LENGTH),
  status: z.enum(['active', 'revoked']),
  createdAt: timestampSchema,
  lastOpenedAt: timestampSchema.nullable(),
});
export type FollowInvite = z.infer<typeof followInviteSchema>;
