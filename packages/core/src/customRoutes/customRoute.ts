import * as z from 'zod';
import { ownedRecordSchema, timestampSchema } from '../common';
import { locationNameSchema } from '../common/text';
import { encodedPathSchema } from './encodedPath';

export const MAX_CUSTOM_STAGE_COUNT = 200;

const customStageSchema = encodedPathSchema.extend({ endName: locationNameSchema });

/** The fields that the builder edits. */
export const customRouteFieldsSchema = z.object({
  name: locationNameSchema,
  startName: locationNameSchema,
  stages: z.array(customStageSchema).min(1).max(MAX_CUSTOM_STAGE_COUNT),
});
export type CustomRouteFields = z.infer<typeof customRouteFieldsSchema>;

export const customRouteSchema = ownedRecordSchema.extend({
  ...customRouteFieldsSchema.shape,
  /** An archived route is hidden from the list and kept for the walks that refer to it. */
  isArchived: z.boolean(),
  createdAt: timestampSchema,
});
export type CustomRoute = z.infer<typeof customRouteSchema>;
