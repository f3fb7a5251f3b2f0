/** Usage: npm run --silent replay-gpx -- FILE.gpx */
import {
  addFixes,
  createTracker,
  parseGpx,
  pauseTracker,
  splitTrackSegments,
  summarizeTracker,
  type LocationFix,
} from '@vieira/core';
import { round } from 'es-toolkit';
import { runGpxCommand } from './runGpxCommand';

/** GPX has no accuracy in metres. This value is typical of a phone under open sky. */
const ASSUMED_ACCURACY_M = 5;

function readFixes(bytes: Uint8Array): LocationFix[] {
  const fixes: LocationFix[] = [];
  for (const { lon, lat, timestamp, elevationM } of parseGpx(bytes).segments.flat()) {
    if (timestamp === null) continue;
    fixes.push({ lon, lat, timestamp, accuracyM: ASSUMED_ACCURACY_M, altitudeM: elevationM });
  }
  // Route planners write no times, or the time of the export on every point.
  if (new Set(fixes.map(({ timestamp }) => timestamp)).size < 2) {
    throw new Error('GPX file is not a recording: it has no two points with different times');
  }
  return fixes;
}

void runGpxCommand((bytes) => {
  const replayed = addFixes(createTracker(0), readFixes(bytes));
  const finished = pauseTracker(replayed.state);
  const points = [...replayed.points, ...finished.points];
  const { distanceKm, ascentM } = summarizeTracker(finished.state);
  return {
    distanceKm: round(distanceKm, 3),
    ascentM,
    pointCount: points.length,
    segmentCount: splitTrackSegments(points).length,
  };
});
