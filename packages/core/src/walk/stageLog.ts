import * as z from 'zod';
import { idSchema, localDateSchema, ownedRecordSchema, timestampSchema } from '../common';
import { locationNameSchema } from './walk';

export const stageLogSchema = ownedRecordSchema.extend({
  walkId: idSchema,
  /** The guide's stage, when the day started and ended where that stage does. */
  stageId: idSchema.nullable(),
  date: localDateSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** Elapsed time without pauses. */
  durationMs: z.int().nonnegative(),
  startName: locationNameSchema,
  endName: locationNameSchema,
  /** Position on the route where the day ended. */
  endKm: z.number().nonnegative(),
  /** Encoded track points; read with `decodeTrack`. */
  track: z.string(),
  km: z.number().nonnegative(),
  ascentM: z.int().nonnegative(),
  overnightPlace: locationNameSchema,
  healthSaved: z.boolean(),
});
export type StageLog = z.infer<typeof stageLogSchema>;
