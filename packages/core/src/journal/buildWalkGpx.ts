import { sortBy } from 'es-toolkit';
import { formatGpx, type GpxPoint, type GpxTrack, type GpxWaypoint } from '../customRoutes';
import { decodeTrack, type StageLog } from '../walk';
import type { WalkJournal } from './journalDays';

function buildSegments({ track }: StageLog): GpxPoint[][] {
  const segments: GpxPoint[][] = [];
  for (const { lon, lat, altitudeM, timestamp, isSegmentStart } of decodeTrack(track)) {
    if (isSegmentStart || segments.length === 0) segments.push([]);
    segments.at(-1)?.push({ lon, lat, timestamp, elevationM: altitudeM });
  }
  return segments;
}

/** Returns a GPX document with a track per stage and a waypoint per overnight stop and place. */
export function buildWalkGpx(
  name: string,
  { stageLogs, places }: Pick<WalkJournal, 'stageLogs' | 'places'>,
): string {
  const tracks: GpxTrack[] = [];
  const waypoints: GpxWaypoint[] = places.map((place) => ({
    ...place,
    elevationM: null,
    timestamp: place.createdAt,
  }));
  for (const stageLog of sortBy(stageLogs, ['startedAt'])) {
    const segments = buildSegments(stageLog);
    const lastPoint = segments.at(-1)?.at(-1);
    if (!lastPoint) continue;
    tracks.push({ name: `${stageLog.startName} – ${stageLog.endName}`, segments });
    waypoints.push({ ...lastPoint, name: stageLog.overnightPlace });
  }
  return formatGpx({ name, tracks, waypoints });
}
