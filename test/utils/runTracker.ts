import {
  addFixes,
  createTracker,
  pauseTracker,
  splitTrackSegments,
  summarizeTracker,
  type LocationFix,
  type TrackPoint,
} from '@vieira/core';
import { generateFixes, type FixOptions, type Leg } from './generateFixes';

/** Runs a tracker over `batches` from start to finish. */
export function trackBatches(batches: readonly (readonly LocationFix[])[]) {
  let state = createTracker(0);
  const points: TrackPoint[] = [];
  for (const batch of batches) {
    const update = addFixes(state, batch);
    state = update.state;
    points.push(...update.points);
  }
  const finished = pauseTracker(state);
  points.push(...finished.points);
  const segmentCount = splitTrackSegments(points).length;
  return { ...summarizeTracker(finished.state), points, segmentCount };
}

export function trackLegs(legs: readonly Leg[], options: FixOptions = {}) {
  return trackBatches([generateFixes(legs, options)]);
}
