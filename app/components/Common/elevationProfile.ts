import { getPointAtKm, type RouteLine } from '@vieira/core';
import { area, curveMonotoneX, line } from 'd3-shape';
import { range } from 'es-toolkit';

/** A flat section is drawn against at least this height, so that it looks flat. */
const MIN_ELEVATION_SPAN_M = 200;

export interface ProfileSample {
  km: number;
  elevationM: number;
}

export interface ProfileScale {
  getX: (km: number) => number;
  getY: (elevationM: number) => number;
  height: number;
}

/** Returns evenly spaced samples, or none if the line has no elevation. */
export function sampleProfile(
  routeLine: RouteLine,
  startKm: number,
  endKm: number,
  intervalCount: number,
): ProfileSample[] {
  return range(intervalCount + 1).flatMap((index) => {
    const km = startKm + ((endKm - startKm) * index) / intervalCount;
    const [, , , elevationM] = getPointAtKm(routeLine, km);
    return elevationM === null ? [] : [{ km, elevationM }];
  });
}

export function createProfileScale(
  samples: readonly ProfileSample[],
  width: number,
  height: number,
): ProfileScale {
  const startKm = samples[0]?.km ?? 0;
  const spanKm = Math.max((samples.at(-1)?.km ?? 0) - startKm, Number.EPSILON);
  const elevations = samples.map((sample) => sample.elevationM);
  const lowestM = Math.min(...elevations);
  const spanM = Math.max(Math.max(...elevations) - lowestM, MIN_ELEVATION_SPAN_M);
  return {
    height,
    getX: (km) => ((km - startKm) / spanKm) * width,
    getY: (elevationM) => height * (0.85 - (0.73 * (elevationM - lowestM)) / spanM),
  };
}

export function createProfilePaths(samples: readonly ProfileSample[], scale: ProfileScale) {
  const points = samples.map(({ km, elevationM }): [number, number] => [
    scale.getX(km),
    scale.getY(elevationM),
  ]);
  return {
    linePath: line().curve(curveMonotoneX)(points) ?? '',
    areaPath: area().curve(curveMonotoneX).y0(scale.height)(points) ?? '',
  };
}
