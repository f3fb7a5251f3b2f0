import { defineCallable, pushPayloadSchema, pushTokenSchema, timestampSchema } from '@vieira/core';
import * as z from 'zod';

export const recordedPushSchema = z.object({
  title: z.string(),
  body: z.string(),
  payload: pushPayloadSchema,
  sentAt: timestampSchema,
});
export type RecordedPush = z.infer<typeof recordedPushSchema>;

/** Exists only in the dev functions. */
export const listRecordedPushesCallable = defineCallable(
  'listRecordedPushes',
  pushTokenSchema,
  z.array(recordedPushSchema),
);
