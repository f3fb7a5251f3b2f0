import { maxBy } from 'es-toolkit';
import * as z from 'zod';
import { idSchema, localDateSchema, ownedRecordSchema, timestampSchema } from '../common';
import { locationNameSchema } from '../common/text';
import type { Walk } from './walk';
import type { WalkEndpoint } from './walkEndpoints';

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

export function findLatestStageLog(
  stageLogs: readonly StageLog[],
  walkId: string,
): StageLog | null {
  const walkLogs = stageLogs.filter((stageLog) => stageLog.walkId === walkId);
  return maxBy(walkLogs, (stageLog) => stageLog.endedAt) ?? null;
}

/** Returns where the previous day ended, or the start of the walk. */
export function findNextStageStart(walk: Walk, stageLogs: readonly StageLog[]): WalkEndpoint {
  const latestLog = findLatestStageLog(stageLogs, walk.id);
  return latestLog
    ? { name: latestLog.endName, kmAlong: latestLog.endKm }
    : { name: walk.startName, kmAlong: walk.startKm };
}
