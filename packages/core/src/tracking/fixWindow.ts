import { meanBy } from 'es-toolkit';
import { measureDistanceM } from '../geometry';
import type { LocationFix } from './locationFix';

type Position = Pick<LocationFix, 'lon' | 'lat'>;

export function measureStepM(from: Position, to: Position): number {
  return measureDistanceM([from.lon, from.lat], [to.lon, to.lat]);
}

export function getCentroid(positions: readonly Position[]): Position {
  return { lon: meanBy(positions, ({ lon }) => lon), lat: meanBy(positions, ({ lat }) => lat) };
}

/** Appends `fix` to a sliding window and evicts the fixes that are `durationMs` or more older. */
export function appendToWindow(
  fixes: readonly LocationFix[],
  fix: LocationFix,
  durationMs: number,
): LocationFix[] {
  return [...fixes.filter(({ timestamp }) => fix.timestamp - timestamp < durationMs), fix];
}
