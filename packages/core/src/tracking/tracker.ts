import { noop, partition, sortBy, uniqBy } from 'es-toolkit';
import * as z from 'zod';
import { SECOND_MS } from '../common';
import { locationFixSchema, type LocationFix, type TrackPoint } from './locationFix';
import {
  EMPTY_RECORDING,
  flushRecording,
  recordFixes,
  recordingSchema,
  type Recording,
} from './recording';

const MAX_ACCURACY_M = 50;
/** Android delivers batches in any order, so fixes wait this long for earlier ones. */
const REORDER_WINDOW_MS = 30 * SECOND_MS;

export const trackerStateSchema = z.object({
  /** Start of the current active interval; null while paused or finished. */
  activeSince: z.number().nullable(),
  /** Fixes that are not yet in `recording`, sorted by timestamp. */
  reorderBuffer: z.array(locationFixSchema),
  recording: recordingSchema,
});
/** JSON-serialisable. Its size does not depend on the length of the track. */
export type TrackerState = z.infer<typeof trackerStateSchema>;

export interface TrackerUpdate {
  state: TrackerState;
  /** Newly committed points, to append to the stored track. They are never revised. */
  points: TrackPoint[];
}

export interface TrackerSummary {
  distanceKm: number;
  /** Rounded to whole metres. */
  ascentM: number;
  /** The current position, also during a stop or a ride. */
  lastUsableFix: LocationFix | null;
}

export function createTracker(startedAt: number): TrackerState {
  return { activeSince: startedAt, reorderBuffer: [], recording: EMPTY_RECORDING };
}

/** Keeping one fix a second removes duplicates and bounds the size of every time window. */
function getEpochSecond({ timestamp }: LocationFix): number {
  return Math.floor(timestamp / SECOND_MS);
}

function isAdmissible({ activeSince, recording: { lastFix } }: TrackerState, fix: LocationFix) {
  if (activeSince === null || fix.timestamp < activeSince) return false;
  if (lastFix && getEpochSecond(fix) <= getEpochSecond(lastFix)) return false;
  return fix.accuracyM <= MAX_ACCURACY_M && locationFixSchema.safeParse(fix).success;
}

/** Adds a batch of fixes, which may be unsorted and may overlap earlier batches. */
export function addFixes(state: TrackerState, fixes: readonly LocationFix[]): TrackerUpdate {
  const newFixes = fixes.filter((fix) => isAdmissible(state, fix));
  if (newFixes.length === 0) return { state, points: [] };

  const latestTimestamp = newFixes.reduce((latest, fix) => Math.max(latest, fix.timestamp), 0);
  const sortedFixes = sortBy([...state.reorderBuffer, ...newFixes], ['timestamp']);
  const [settledFixes, reorderBuffer] = partition(
    uniqBy(sortedFixes, getEpochSecond),
    ({ timestamp }) => latestTimestamp - timestamp >= REORDER_WINDOW_MS,
  );
  const points: TrackPoint[] = [];
  const recording = recordFixes(state.recording, settledFixes, (point) => points.push(point));
  return { state: { ...state, reorderBuffer, recording }, points };
}

/** Commits everything buffered and drops all fixes until `resumeTracker`. */
export function pauseTracker(state: TrackerState): TrackerUpdate {
  const points: TrackPoint[] = [];
  const emitPoint = (point: TrackPoint) => points.push(point);
  const drainedRecording = recordFixes(state.recording, state.reorderBuffer, emitPoint);
  const recording = flushRecording(drainedRecording, emitPoint);
  return { state: { activeSince: null, reorderBuffer: [], recording }, points };
}

/** Accepts fixes from `resumedAt` on, in a new segment. Has no effect on an active tracker. */
export function resumeTracker(state: TrackerState, resumedAt: number): TrackerState {
  return { ...state, activeSince: state.activeSince ?? resumedAt };
}

/** A single fix far from the segment is probably a spike, and must not move the position. */
function getLastUsableFix({ lastFix, segment, candidate }: Recording): LocationFix | null {
  const isOutlier = segment && candidate && candidate.origin.timestamp === lastFix?.timestamp;
  return isOutlier ? (segment.recentFixes.at(-1) ?? null) : lastFix;
}

/** Returns the live values, which include the fixes in the reorder buffer. */
export function summarizeTracker(state: TrackerState): TrackerSummary {
  const recording = recordFixes(state.recording, state.reorderBuffer, noop);
  const { segment, closedDistanceM, closedAscentM } = recording;
  return {
    distanceKm: (closedDistanceM + (segment?.distanceM ?? 0)) / 1000,
    ascentM: Math.round(closedAscentM + (segment?.ascent.totalM ?? 0)),
    lastUsableFix: getLastUsableFix(recording),
  };
}
