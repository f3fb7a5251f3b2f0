import { decode, encode } from '@mapbox/polyline';
import * as z from 'zod';
import type { Coordinates } from '../geometry';
import { normalizeElevations } from './normalizeElevations';
import { createSample, getPathPoint, measurePoints, type PathPoint } from './pathPoints';

/** Decimal places of the values in `measurements`. */
export const MEASUREMENT_PRECISION = 2;

export const encodedPathSchema = z.object({
  /** Encoded polyline of at least two points. */
  line: z.string().min(4),
  /**
   * Values measured on an imported track before it was simplified, one pair per point of `line`.
   * Absent on a drawn path, which is measured along `line` and has no elevation.
   */
  measurements: z
    .object({
      /** Encoded polyline of `[distanceM, elevationM]`. */
      profile: z.string(),
      /** Encoded polyline of `[ascentM, descentM]`. */
      climb: z.string(),
      hasElevation: z.boolean(),
    })
    .optional(),
});
export type EncodedPath = z.infer<typeof encodedPathSchema>;

/** Edits keep the identity of unchanged paths, so each edit decodes only the paths it changed. */
const decodedPaths = new WeakMap<EncodedPath, readonly PathPoint[]>();

export function encodeDrawnPath(points: readonly Pick<PathPoint, 'lon' | 'lat'>[]): EncodedPath {
  return { line: encode(points.map(({ lon, lat }) => [lat, lon])) };
}

export function encodeMeasuredPath(sourcePoints: readonly PathPoint[]): EncodedPath {
  const points = normalizeElevations(sourcePoints);
  const encodePairs = (getPair: (point: PathPoint) => [number, number]) =>
    encode(points.map(getPair), MEASUREMENT_PRECISION);
  return {
    ...encodeDrawnPath(points),
    measurements: {
      profile: encodePairs(({ distanceM, elevationM }) => [distanceM, elevationM ?? 0]),
      climb: encodePairs(({ ascentM, descentM }) => [ascentM, descentM]),
      hasElevation: points.every(({ elevationM }) => elevationM !== null),
    },
  };
}

function decodePoints({ line, measurements }: EncodedPath): PathPoint[] {
  const samples = decode(line).map(([lat, lon]) => createSample([lon, lat]));
  if (!measurements) return measurePoints(samples);

  const profile = decode(measurements.profile, MEASUREMENT_PRECISION);
  const climb = decode(measurements.climb, MEASUREMENT_PRECISION);
  return samples.map(({ lon, lat }, index) => {
    const [distanceM, storedElevationM] = profile[index] ?? [0, 0];
    const [ascentM, descentM] = climb[index] ?? [0, 0];
    const elevationM = measurements.hasElevation ? storedElevationM : null;
    return { lon, lat, elevationM, distanceM, ascentM, descentM };
  });
}

export function decodePath(path: EncodedPath): readonly PathPoint[] {
  const points = decodedPaths.get(path) ?? decodePoints(path);
  decodedPaths.set(path, points);
  return points;
}

export function getPathLengthM(path: EncodedPath): number {
  return getPathPoint(decodePath(path), -1).distanceM;
}

export function getPathEnds(path: EncodedPath): { start: Coordinates; end: Coordinates } {
  const points = decodePath(path);
  const start = getPathPoint(points, 0);
  const end = getPathPoint(points, -1);
  return { start: [start.lon, start.lat], end: [end.lon, end.lat] };
}
