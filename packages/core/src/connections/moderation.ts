import * as z from 'zod';
import { createTextSchema, defineCallable, idSchema, timestampSchema } from '../common';

export const userBlockSchema = z.object({
  ownerId: idSchema,
  blockedUserId: idSchema,
  /** The blocked user's name at the time of the block, which is the one that the owner knows. */
  displayName: z.string(),
  createdAt: timestampSchema,
});
export type UserBlock = z.infer<typeof userBlockSchema>;

export const setUserBlockedCallable = defineCallable(
  'setUserBlocked',
  z.object({
    userId: idSchema,
    isBlocked: z.boolean(),
    /** `createdAt` of the block to lift, so that a delayed request cannot lift a later one. */
    blockedAt: timestampSchema.optional(),
  }),
  z.null(),
);

export const MAX_REPORT_DETAILS_LENGTH = 500;
export const REPORT_REASONS = ['harassment', 'offensive', 'spam', 'safety', 'other'] as const;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: createTextSchema(0, MAX_REPORT_DETAILS_LENGTH),
});

const reportRequestSchema = reportFormSchema.extend({
  id: idSchema,
  reportedUserId: idSchema,
  postId: idSchema.nullable(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportAbuseCallable = defineCallable('reportAbuse', reportRequestSchema, z.null());
