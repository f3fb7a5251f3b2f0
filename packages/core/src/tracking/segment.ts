import * as z from 'zod';
import { SECOND_MS } from '../common';
import { addAltitude, ascentSchema, flushAscent, INITIAL_ASCENT } from './ascent';
import { appendToWindow, getCentroid, measureStepM } from './fixWindow';
import { locationFixSchema, type LocationFix, type TrackPoint } from './locationFix';
import { SPEED_WINDOW_MS } from './speedFilter';
import { createStop, isAtStop, motionSchema, updateMotion } from './stopDetection';

const POINT_SPACING_M = 10;
const POINT_INTERVAL_MS = 30 * SECOND_MS;
/** Averages three fixes at the 5 s rate. A longer window cuts corners. */
const SMOOTHING_WINDOW_MS = 12 * SECOND_MS;
const MAX_PENDING_POINT_COUNT = 6;

/** A continuously walked section of the track. */
export const segmentSchema = z.object({
  recentFixes: z.array(locationFixSchema),
  motion: motionSchema,
  lastPoint: locationFixSchema,
  /** The path away from a stop: recorded on departure, discarded as drift on return. */
  pendingPoints: z.array(locationFixSchema),
  distanceM: z.number().nonnegative(),
  ascent: ascentSchema,
});
export type Segment = z.infer<typeof segmentSchema>;

export type EmitPoint = (point: TrackPoint) => void;

function recordPoint(segment: Segment, point: LocationFix, emitPoint: EmitPoint): Segment {
  emitPoint({ ...point, isSegmentStart: false });
  const distanceM = segment.distanceM + measureStepM(segment.lastPoint, point);
  const ascent =
    point.altitudeM === null
      ? segment.ascent
      : addAltitude(segment.ascent, distanceM, point.altitudeM);
  return { ...segment, lastPoint: point, distanceM, ascent };
}

function recordPendingPoints(segment: Segment, emitPoint: EmitPoint): Segment {
  let result: Segment = { ...segment, pendingPoints: [] };
  for (const point of segment.pendingPoints) result = recordPoint(result, point, emitPoint);
  return result;
}

/** Keeps the 30 s cadence during a stop by repeating the last position, which adds no distance. */
export function recordIdlePoint(
  segment: Segment,
  timestamp: number,
  emitPoint: EmitPoint,
): Segment {
  const isDue = timestamp - segment.lastPoint.timestamp >= POINT_INTERVAL_MS;
  if (!isDue || segment.pendingPoints.length > 0) return segment;

  const lastPoint = { ...segment.lastPoint, timestamp };
  emitPoint({ ...lastPoint, isSegmentStart: false });
  return { ...segment, lastPoint };
}

function addMovingPoint(segment: Segment, point: LocationFix, emitPoint: EmitPoint): Segment {
  const isDue =
    measureStepM(segment.lastPoint, point) >= POINT_SPACING_M ||
    point.timestamp - segment.lastPoint.timestamp >= POINT_INTERVAL_MS;
  return isDue ? recordPoint(segment, point, emitPoint) : segment;
}

function addPendingPoint(segment: Segment, point: LocationFix): Segment {
  const previousPoint = segment.pendingPoints.at(-1) ?? segment.lastPoint;
  if (measureStepM(previousPoint, point) < POINT_SPACING_M) return segment;
  const pendingPoints = [...segment.pendingPoints, point].slice(-MAX_PENDING_POINT_COUNT);
  return { ...segment, pendingPoints };
}

export function startSegment(fix: LocationFix, emitPoint: EmitPoint): Segment {
  emitPoint({ ...fix, isSegmentStart: true });
  return {
    recentFixes: [fix],
    motion: createStop(fix),
    lastPoint: fix,
    pendingPoints: [],
    distanceM: 0,
    ascent: fix.altitudeM === null ? INITIAL_ASCENT : addAltitude(INITIAL_ASCENT, 0, fix.altitudeM),
  };
}

/** Adds a fix that has passed the speed filter. */
export function extendSegment(previous: Segment, fix: LocationFix, emitPoint: EmitPoint): Segment {
  const smoothingFixes = appendToWindow(previous.recentFixes, fix, SMOOTHING_WINDOW_MS);
  const point = { ...fix, ...getCentroid(smoothingFixes) };
  const motion = updateMotion(previous.motion, point);
  const recentFixes = appendToWindow(previous.recentFixes, fix, SPEED_WINDOW_MS);
  const segment = { ...previous, recentFixes, motion };

  if (motion.status === 'moving') {
    return addMovingPoint(recordPendingPoints(segment, emitPoint), point, emitPoint);
  }
  return isAtStop(motion.center, point)
    ? recordIdlePoint({ ...segment, pendingPoints: [] }, fix.timestamp, emitPoint)
    : addPendingPoint(segment, point);
}

/** Records the rest of the path up to the last fix, unless the walker is at a stop. */
export function flushSegmentPath(segment: Segment, emitPoint: EmitPoint): Segment {
  const { motion, recentFixes } = segment;
  if (motion.status === 'stopped' && motion.departedAt === null) return segment;

  const flushed = recordPendingPoints(segment, emitPoint);
  const lastFix = recentFixes.at(-1);
  return lastFix && lastFix.timestamp > flushed.lastPoint.timestamp
    ? recordPoint(flushed, lastFix, emitPoint)
    : flushed;
}

export function getFinalAscentM(segment: Segment): number {
  return flushAscent(segment.ascent).totalM;
}
