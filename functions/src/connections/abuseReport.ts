import { idSchema, reportFormSchema, timestampSchema } from '@vieira/core';
import * as z from 'zod';

export const abuseReportSchema = reportFormSchema.extend({
  id: idSchema,
  reporterId: idSchema,
  reportedUserId: idSchema,
  reportedName: z.string(),
  postId: idSchema.nullable(),
  /** Copies of the reported post and messages, which may be deleted before the review. */
  evidence: z.array(z.string()),
  createdAt: timestampSchema,
});
export type AbuseReport = z.infer<typeof abuseReportSchema>;
