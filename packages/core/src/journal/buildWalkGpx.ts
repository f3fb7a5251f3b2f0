import { sortBy } from 'es-toolkit';
import { formatGpx, type GpxPoint, type GpxTrack, type GpxWaypoint } from '../customRoutes';
import { groupTrackSegments } from '../tracking/locationFix';
import { decodeTrack } from '../tracking/trackEncoding';
import type { StageLog } from '../walk';
import type { WalkJournal } from './journalDays';

function buildSegments({ track }: StageLog): GpxPoint[][] {
  return groupTrackSegments(decodeTrack(track)).map((segment) =>
    segment.map(({ lon, lat, timestamp, altitudeM }) => ({
      lon,
      lat,
      timestamp,
      elevationM: altitudeM,
    })),
  );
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
