import * as z from 'zod';
import { ownedRecordSchema, timestampSchema } from '../common';
import { locationNameSchema } from '../walk';

export const MAX_CUSTOM_STAGE_COUNT = 200;

const customStageSchema = z.object({
  endName: locationNameSchema,
  /** Encoded polyline of at least two points. */
  line: z.string(),
});

export const customRouteSchema = ownedRecordSchema.extend({
  name: locationNameSchema,
  startName: locationNameSchema,
  stages: z.array(customStageSchema).min(1).max(MAX_CUSTOM_STAGE_COUNT),
  /** An archived route is hidden from the list and kept for the walks that refer to it. */
  isArchived: z.boolean(),
  createdAt: timestampSchema,
});
export type CustomRoute = z.infer<typeof customRouteSchema>;
