import { sliceLine, type LinePoint, type RouteLine } from '@vieira/core';
import { clamp, round, sumBy } from 'es-toolkit';
import type { PackGap } from './builtInContent';

const KM_DECIMALS = 3;

/** Converts a distance along the pack's line, which includes ferries, to a walked distance. */
export function convertToWalkedKm(packKm: number, gaps: readonly PackGap[]): number {
  const skippedKm = sumBy(gaps, ({ startKm, endKm }) => clamp(packKm, startKm, endKm) - startKm);
  return round(packKm - skippedKm, KM_DECIMALS);
}

/** Reduces each of `gaps`, given in walking order, to two points with equal `kmAlong`. */
export function collapseGaps(line: RouteLine, gaps: readonly PackGap[]): RouteLine {
  const sectionStartsKm = [0, ...gaps.map((gap) => gap.endKm)];
  return sectionStartsKm
    .flatMap((startKm, index) => sliceLine(line, startKm, gaps[index]?.startKm ?? Infinity))
    .map(([lon, lat, packKm, elevationM]): LinePoint => {
      return [lon, lat, convertToWalkedKm(packKm, gaps), elevationM];
    });
}
