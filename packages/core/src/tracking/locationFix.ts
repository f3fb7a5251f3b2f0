import * as z from 'zod';
import { latitudeSchema, longitudeSchema, type Coordinates } from '../geometry';

export const locationFixSchema = z.object({
  lon: longitudeSchema,
  lat: latitudeSchema,
  /** Milliseconds since the Unix epoch. iOS reports fractions of a millisecond. */
  timestamp: z.number().nonnegative(),
  /** Radius of horizontal uncertainty. */
  accuracyM: z.number().nonnegative(),
  altitudeM: z.number().nullable(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

export interface TrackPoint extends LocationFix {
  /** True for the first point of a track and the first after a ride, a pause or a jump. */
  isSegmentStart: boolean;
}

/** Groups the points of each continuously walked section of a track. */
export function groupTrackSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment && !point.isSegmentStart) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** Returns one line for each continuously walked section of a track. */
export function splitTrackSegments(points: readonly TrackPoint[]): Coordinates[][] {
  return groupTrackSegments(points).map((segment) => segment.map(({ lon, lat }) => [lon, lat]));
}

/** Keeps about `maxPointCount` evenly spaced points, plus both ends of every segment. */
export function downsampleTrack(
  points: readonly TrackPoint[],
  maxPointCount: number,
): TrackPoint[] {
  const stride = Math.ceil(points.length / maxPointCount);
  const isSegmentEnd = (index: number) => points[index + 1]?.isSegmentStart ?? true;
  return points.filter(
    (point, index) => index % stride === 0 || point.isSegmentStart || isSegmentEnd(index),
  );
}
