import { sumBy } from 'es-toolkit';
import { getBounds, RADIANS_PER_DEGREE, type Coordinates } from '../geometry';

/** About 100 m. It keeps the scale finite for a track that stays at one point. */
const MIN_SPAN_DEGREES = 0.001;

type SketchPoint = [x: number, y: number];

/** Keeps about `pointCount` evenly spaced points, and the ends of every segment. */
export function downsampleSegments(
  segments: readonly Coordinates[][],
  pointCount: number,
): Coordinates[][] {
  const step = Math.ceil(sumBy(segments, (segment) => segment.length) / pointCount);
  return segments.map((segment) =>
    segment.filter((_, index) => index % step === 0 || index === segment.length - 1),
  );
}

/** Centres segments in a box with north up, keeping their proportions. */
export function projectSketch(
  segments: readonly Coordinates[][],
  { width, height, margin }: { width: number; height: number; margin: number },
): SketchPoint[][] {
  const [west, south, east, north] = getBounds(segments.flat());
  const centerLon = (west + east) / 2;
  const centerLat = (south + north) / 2;
  const lonFactor = Math.cos(centerLat * RADIANS_PER_DEGREE);
  const scale = Math.min(
    (width - 2 * margin) / Math.max((east - west) * lonFactor, MIN_SPAN_DEGREES),
    (height - 2 * margin) / Math.max(north - south, MIN_SPAN_DEGREES),
  );
  return segments.map((segment) =>
    segment.map(([lon, lat]) => [
      width / 2 + (lon - centerLon) * lonFactor * scale,
      height / 2 - (lat - centerLat) * scale,
    ]),
  );
}
