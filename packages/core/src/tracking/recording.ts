import * as z from 'zod';
import { locationFixSchema, type LocationFix } from './locationFix';
import {
  extendSegment,
  flushSegmentPath,
  getFinalAscentM,
  recordIdlePoint,
  segmentSchema,
  startSegment,
  type EmitPoint,
  type Segment,
} from './segment';
import {
  candidateSchema,
  extendCandidate,
  isCandidateConfirmed,
  isCandidateSpike,
  type Candidate,
} from './segmentCandidate';
import { isReachableOnFoot } from './speedFilter';

/** Splits a time-ordered stream of fixes into walked segments and sums them. */
export const recordingSchema = z.object({
  lastFix: locationFixSchema.nullable(),
  segment: segmentSchema.nullable(),
  candidate: candidateSchema.nullable(),
  closedDistanceM: z.number().nonnegative(),
  closedAscentM: z.number().nonnegative(),
});
export type Recording = z.infer<typeof recordingSchema>;

export const EMPTY_RECORDING: Recording = {
  lastFix: null,
  segment: null,
  candidate: null,
  closedDistanceM: 0,
  closedAscentM: 0,
};

function closeSegment(recording: Recording): Recording {
  const { lastFix, segment, closedDistanceM, closedAscentM } = recording;
  return {
    lastFix,
    segment: null,
    candidate: null,
    closedDistanceM: closedDistanceM + (segment?.distanceM ?? 0),
    closedAscentM: closedAscentM + (segment ? getFinalAscentM(segment) : 0),
  };
}

function buildSegment({ fixes }: Candidate, emitPoint: EmitPoint): Segment | null {
  let segment: Segment | null = null;
  for (const fix of fixes) {
    segment = segment ? extendSegment(segment, fix, emitPoint) : startSegment(fix, emitPoint);
  }
  return segment;
}

function canExtendSegment(segment: Segment, candidate: Candidate | null, fix: LocationFix) {
  const { recentFixes, lastPoint } = segment;
  if (!isReachableOnFoot(recentFixes, fix)) return false;
  return !candidate || isCandidateSpike(candidate, recentFixes.at(-1) ?? lastPoint, fix);
}

function recordFix(previous: Recording, fix: LocationFix, emitPoint: EmitPoint): Recording {
  const { lastFix, segment } = previous;
  const recording = { ...previous, lastFix: fix };

  // Some receivers repeat a stale position and then catch up, which would look like a jump.
  if (lastFix?.lon === fix.lon && lastFix.lat === fix.lat) {
    if (!segment || recording.candidate) return recording;
    return { ...recording, segment: recordIdlePoint(segment, fix.timestamp, emitPoint) };
  }
  if (segment && canExtendSegment(segment, recording.candidate, fix)) {
    return { ...recording, segment: extendSegment(segment, fix, emitPoint), candidate: null };
  }

  const candidate = recording.candidate
    ? extendCandidate(recording.candidate, fix)
    : { origin: fix, jumpCount: segment ? 1 : 0, fixes: [fix] };
  return isCandidateConfirmed(candidate)
    ? { ...closeSegment(recording), segment: buildSegment(candidate, emitPoint) }
    : { ...recording, candidate };
}

/** `fixes` must be sorted by timestamp and later than `recording.lastFix`. */
export function recordFixes(
  recording: Recording,
  fixes: readonly LocationFix[],
  emitPoint: EmitPoint,
): Recording {
  return fixes.reduce((current, fix) => recordFix(current, fix, emitPoint), recording);
}

/** Ends the open segment at its last fix. The next fix starts a new segment. */
export function flushRecording(recording: Recording, emitPoint: EmitPoint): Recording {
  const { candidate } = recording;
  // A candidate without a jump is an interval that ended before its confirmation time.
  const segment =
    candidate?.jumpCount === 0 ? buildSegment(candidate, emitPoint) : recording.segment;
  return closeSegment({ ...recording, segment: segment && flushSegmentPath(segment, emitPoint) });
}
