import { decode, encode } from '@mapbox/polyline';
import { zip } from 'es-toolkit';
import type { TrackPoint } from './locationFix';

/** Outside the polyline alphabet, and needs no escaping in JSON. */
const SEPARATOR = ' ';
/** Decimal digits of a degree: about 1 m. */
const POSITION_PRECISION = 5;
const INTEGER_PRECISION = 0;

const SEGMENT_START_FLAG = 1;
const NO_ALTITUDE_FLAG = 2;

function getFlags({ isSegmentStart, altitudeM }: TrackPoint): number {
  return (isSegmentStart ? SEGMENT_START_FLAG : 0) | (altitudeM === null ? NO_ALTITUDE_FLAG : 0);
}

/**
 * Encodes a track as three polylines: (lat, lon), (timestamp, altitudeM) and (accuracyM, flags).
 * Timestamps keep their milliseconds; the other values are rounded to about 1 m.
 */
export function encodeTrack(points: readonly TrackPoint[]): string {
  if (points.length === 0) return '';

  const positions: [number, number][] = [];
  const profile: [number, number][] = [];
  const metadata: [number, number][] = [];
  let altitudeM = 0;
  for (const point of points) {
    // A missing altitude repeats the previous one, because a zero delta takes one byte.
    altitudeM = point.altitudeM ?? altitudeM;
    positions.push([point.lat, point.lon]);
    profile.push([point.timestamp, altitudeM]);
    metadata.push([point.accuracyM, getFlags(point)]);
  }
  return [
    encode(positions, POSITION_PRECISION),
    encode(profile, INTEGER_PRECISION),
    encode(metadata, INTEGER_PRECISION),
  ].join(SEPARATOR);
}

/** Decodes the result of `encodeTrack`. Throws if the three polylines differ in length. */
export function decodeTrack(text: string): TrackPoint[] {
  const [positionText = '', profileText = '', metadataText = ''] = text.split(SEPARATOR);
  const positions = decode(positionText, POSITION_PRECISION);
  const profile = decode(profileText, INTEGER_PRECISION);
  const metadata = decode(metadataText, INTEGER_PRECISION);
  if (profile.length !== positions.length || metadata.length !== positions.length) {
    const lengths = [positions.length, profile.length, metadata.length].join(', ');
    throw new SyntaxError(`text is not an encoded track: its polylines have ${lengths} points`);
  }

  return zip(positions, profile, metadata).map(
    ([[lat, lon], [timestamp, altitudeM], [accuracyM, flags]]) => ({
      lon,
      lat,
      timestamp,
      accuracyM,
      altitudeM: flags & NO_ALTITUDE_FLAG ? null : altitudeM,
      isSegmentStart: Boolean(flags & SEGMENT_START_FLAG),
    }),
  );
}
