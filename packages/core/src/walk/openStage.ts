import * as z from 'zod';
import { getLocalDate, idSchema, localDateSchema, MINUTE_MS, timestampSchema } from '../common';
import { locationNameSchema } from '../common/text';
import {
  getCoordinates,
  getPointAtKm,
  latitudeSchema,
  longitudeSchema,
  measureDistanceM,
  projectOntoLine,
  type Coordinates,
} from '../geometry';
import { findNearestVillage, type Route } from '../routes';
import {
  addFixes,
  createTracker,
  decodeTrack,
  encodeTrack,
  pauseTracker,
  resumeTracker,
  summarizeTracker,
  trackerStateSchema,
  type LocationFix,
  type TrackPoint,
} from '../tracking';
import type { WalkEndpoint } from './walkEndpoints';

const POINTS_PER_CHUNK = 128;
/** Farther from the line, a projection says nothing about progress along it. */
const MAX_PROGRESS_OFFSET_M = 5000;
/** A first fix this far along the route from the expected start means a ride before the stage. */
const MAX_START_DEVIATION_KM = 2;
const OFF_ROUTE_OFFSET_M = 150;
/** Lower than `OFF_ROUTE_OFFSET_M`, so that GPS noise at the threshold gives one notice. */
const ON_ROUTE_OFFSET_M = 100;
const SIGNAL_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_TRAILING_GAP_MS = 20 * MINUTE_MS;

export const stageEndingSchema = z.object({
  overnightPlace: locationNameSchema,
  endName: locationNameSchema,
  /** Defaults to the stage's `kmAlong`. */
  endKm: z.number().nonnegative().optional(),
  finishesWalk: z.boolean(),
});
export type StageEnding = z.infer<typeof stageEndingSchema>;

export const openStageSchema = z.object({
  /** Id of the stage log that this stage becomes. */
  id: idSchema,
  walkId: idSchema,
  date: localDateSchema,
  startedAt: timestampSchema,
  startName: locationNameSchema,
  startKm: z.number(),
  /** Null while recording. */
  pausedAt: timestampSchema.nullable(),
  /** Duration of the recording intervals that have ended. */
  closedDurationMs: z.int().nonnegative(),
  distanceKm: z.number(),
  /** Last position on the route that was measured near the line. */
  kmAlong: z.number(),
  position: z
    .object({
      coordinates: z.tuple([longitudeSchema, latitudeSchema]),
      kmAlong: z.number(),
      offsetM: z.number(),
      recordedAt: timestampSchema,
    })
    .nullable(),
  isOffRoute: z.boolean(),
  /** Null until the first publication after a start or a resume. */
  publishedAt: timestampSchema.nullable(),
  tracker: trackerStateSchema,
  /** Encoded points. A chunk never changes, and newer points are in `trackTail`. */
  trackChunks: z.array(z.string()),
  trackTail: z.string(),
  /** Stored before the stage log, so that an interrupted ending is completed at the next launch. */
  ending: stageEndingSchema.nullable(),
});
/** A stage that is being recorded on this phone. */
export type OpenStage = z.infer<typeof openStageSchema>;

export function createOpenStage(
  ids: Pick<OpenStage, 'id' | 'walkId'>,
  start: WalkEndpoint,
  startedAt: number,
): OpenStage {
  return {
    ...ids,
    date: getLocalDate(startedAt),
    startedAt,
    startName: start.name,
    startKm: start.kmAlong,
    pausedAt: null,
    closedDurationMs: 0,
    distanceKm: 0,
    kmAlong: start.kmAlong,
    position: null,
    isOffRoute: false,
    publishedAt: null,
    tracker: createTracker(startedAt),
    trackChunks: [],
    trackTail: '',
    ending: null,
  };
}

/** Returns the elapsed time without pauses. */
export function getStageDurationMs({ closedDurationMs, tracker }: OpenStage, now: number): number {
  return closedDurationMs + Math.max(0, now - (tracker.activeSince ?? now));
}

/** Returns whether a recording stage has had no usable fix for two minutes. */
export function hasLostSignal({ tracker, position }: OpenStage, now: number): boolean {
  if (tracker.activeSince === null) return false;
  return now - Math.max(tracker.activeSince, position?.recordedAt ?? 0) >= SIGNAL_TIMEOUT_MS;
}

/** Returns whether the stage was started on a day before that of `now`. */
export function isStageOverdue({ date }: OpenStage, now: number): boolean {
  return date < getLocalDate(now);
}

export function isProgressMeasurable({ offsetM }: { offsetM: number }): boolean {
  return offsetM <= MAX_PROGRESS_OFFSET_M;
}

function appendPoints(stage: OpenStage, points: readonly TrackPoint[]): OpenStage {
  if (points.length === 0) return stage;
  const tailPoints = [...decodeTrack(stage.trackTail), ...points];
  const trackTail = encodeTrack(tailPoints);
  if (tailPoints.length < POINTS_PER_CHUNK) return { ...stage, trackTail };
  return { ...stage, trackChunks: [...stage.trackChunks, trackTail], trackTail: '' };
}

function updatePosition(stage: OpenStage, route: Route, fix: LocationFix): OpenStage {
  const coordinates: Coordinates = [fix.lon, fix.lat];
  const { kmAlong, offsetM } = projectOntoLine(route.line, coordinates, stage.kmAlong);
  const position = { coordinates, kmAlong, offsetM, recordedAt: Math.round(fix.timestamp) };
  const maxOffsetM = stage.isOffRoute ? ON_ROUTE_OFFSET_M : OFF_ROUTE_OFFSET_M;
  const isOffRoute = route.lineAccuracy === 'surveyed' && offsetM > maxOffsetM;
  return {
    ...stage,
    position,
    isOffRoute,
    kmAlong: isProgressMeasurable(position) ? kmAlong : stage.kmAlong,
  };
}

function correctStart(stage: OpenStage, route: Route, firstFix: LocationFix): OpenStage {
  const { kmAlong } = updatePosition(stage, route, firstFix);
  if (Math.abs(kmAlong - stage.startKm) <= MAX_START_DEVIATION_KM) return stage;
  const coordinates: Coordinates = [firstFix.lon, firstFix.lat];
  const expectedStart = getCoordinates(getPointAtKm(route.line, stage.startKm));
  // At the start of a circular route, a fix can project onto the return leg.
  if (measureDistanceM(coordinates, expectedStart) <= MAX_START_DEVIATION_KM * 1000) return stage;
  const village = findNearestVillage(route, coordinates);
  return { ...stage, startKm: kmAlong, startName: village?.name ?? stage.startName };
}

/** Returns `stage` itself if none of `fixes` is usable. */
export function addStageFixes(
  stage: OpenStage,
  route: Route | null,
  fixes: readonly LocationFix[],
): OpenStage {
  const { state: tracker, points } = addFixes(stage.tracker, fixes);
  if (tracker === stage.tracker) return stage;
  const { distanceKm, lastUsableFix } = summarizeTracker(tracker);
  const nextStage = appendPoints({ ...stage, tracker, distanceKm }, points);
  if (!route || !lastUsableFix) return nextStage;
  const startedStage = stage.position
    ? nextStage
    : correctStart(nextStage, route, points[0] ?? lastUsableFix);
  return updatePosition(startedStage, route, lastUsableFix);
}

export function pauseStage(stage: OpenStage, pausedAt: number): OpenStage {
  if (stage.pausedAt !== null) return stage;
  const { state: tracker, points } = pauseTracker(stage.tracker);
  const { distanceKm } = summarizeTracker(tracker);
  const closedDurationMs = getStageDurationMs(stage, pausedAt);
  return appendPoints({ ...stage, tracker, distanceKm, pausedAt, closedDurationMs }, points);
}

/** Pauses a stage permanently. After a long gap, such as a flat battery, it ends at its last fix. */
export function closeStage(stage: OpenStage, now: number): OpenStage {
  const lastFixAt = stage.position?.recordedAt ?? now;
  return pauseStage(stage, now - lastFixAt > MAX_TRAILING_GAP_MS ? lastFixAt : now);
}

export function resumeStage(stage: OpenStage, resumedAt: number): OpenStage {
  const tracker = resumeTracker(stage.tracker, resumedAt);
  return { ...stage, tracker, pausedAt: null, publishedAt: null };
}
