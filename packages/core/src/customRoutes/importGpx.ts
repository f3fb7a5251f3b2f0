import { MAX_LOCATION_NAME_LENGTH } from '../common/text';
import { MAX_CUSTOM_STAGE_COUNT } from './customRoute';
import { encodeMeasuredPath } from './encodedPath';
import { createGpxRefusal, type GpxPoint } from './gpx';
import { normalizeElevations } from './normalizeElevations';
import { isLineSegment, parseGpx } from './parseGpx';
import { createSample, measurePoints, type PathPoint } from './pathPoints';
import { createStageWaypoints, EMPTY_ROUTE_DRAFT, type RouteDraft } from './routeDraft';
import { simplifyPaths } from './simplifyPaths';

/** An encoded point takes about 12 bytes and at most 40; a Firestore document holds 1 MiB. */
export const MAX_IMPORTED_POINT_COUNT = 15_000;

function measureSegment(segment: readonly GpxPoint[]): PathPoint[] {
  // Planners without terrain data write an elevation of 0 on every point.
  const samples = segment.every(({ elevationM }) => elevationM === 0)
    ? segment.map(({ lon, lat }) => createSample([lon, lat]))
    : segment;
  return normalizeElevations(measurePoints(samples));
}

function truncateName(name: string): string {
  return Array.from(name).slice(0, MAX_LOCATION_NAME_LENGTH).join('');
}

/**
 * Creates a draft with one stage per track segment or route that forms a line. Throws a refusal
 * with one of `GPX_REFUSAL_REASONS`.
 */
export function importGpx(bytes: Uint8Array): RouteDraft {
  const { name, segments } = parseGpx(bytes);
  const lines = segments.filter(isLineSegment);
  if (lines.length > MAX_CUSTOM_STAGE_COUNT) {
    throw createGpxRefusal(
      'tooManyStages',
      `GPX file has ${lines.length} segments; the limit is ${MAX_CUSTOM_STAGE_COUNT} stages`,
    );
  }

  const paths = simplifyPaths(lines.map(measureSegment), MAX_IMPORTED_POINT_COUNT);
  const stages = paths.map((points) => ({ endName: '', ...encodeMeasuredPath(points) }));
  return {
    ...EMPTY_ROUTE_DRAFT,
    name: truncateName(name ?? ''),
    waypoints: createStageWaypoints(stages),
  };
}
