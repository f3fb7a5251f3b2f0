import {
  HOUR_MS,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  SECOND_MS,
  type Coordinates,
  type LocationFix,
} from '@vieira/core';
import { SARRIA } from '../../dev/landmarks';

export const FIRST_FIX_TIMESTAMP = Date.UTC(2026, 4, 12, 6);

/** Movement at a constant velocity. */
export interface Leg {
  durationMs: number;
  speedKmh: number;
  /** Clockwise from north. The default is west. */
  bearingDegrees?: number;
  /** Metres of climb per metre of distance. */
  gradient?: number;
  hasSignal?: boolean;
}
type LegOptions = Partial<Omit<Leg, 'durationMs'>>;

export interface FixOptions {
  start?: Coordinates;
  startedAt?: number;
  intervalMs?: number;
  accuracyM?: number;
  /** Standard deviation of the Gaussian error on each horizontal axis. */
  noiseM?: number;
  altitudeNoiseM?: number;
  /** Correlation time of the errors. The default, 0, gives white noise. */
  correlationMs?: number;
  seed?: number;
}

export function createWalkLeg(distanceM: number, options: LegOptions = {}): Leg {
  const { speedKmh = 4.5 } = options;
  return { ...options, speedKmh, durationMs: Math.round((distanceM / 1000 / speedKmh) * HOUR_MS) };
}

export function createRideLeg(distanceM: number, options: LegOptions = {}): Leg {
  return createWalkLeg(distanceM, { speedKmh: 60, ...options });
}

export function createStopLeg(durationMs: number, options: LegOptions = {}): Leg {
  return { ...options, speedKmh: 0, durationMs };
}

export function offsetFix(fix: LocationFix, eastM: number, northM: number): LocationFix {
  const lon = fix.lon + eastM / (METERS_PER_DEGREE * Math.cos(fix.lat * RADIANS_PER_DEGREE));
  return { ...fix, lon, lat: fix.lat + northM / METERS_PER_DEGREE };
}

/** Returns a seeded standard normal generator (Box-Muller on the Park-Miller generator). */
function createGaussianGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 2_654_435_761) % modulus;
  const drawUniform = () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  return () => Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}

/** Returns a first-order autoregressive process with unit variance. */
function createNoiseGenerator(drawGaussian: () => number, correlation: number): () => number {
  let value = drawGaussian();
  return () => {
    value = correlation * value + Math.sqrt(1 - correlation ** 2) * drawGaussian();
    return value;
  };
}

function advanceFix(fix: LocationFix, leg: Leg, elapsedMs: number): LocationFix {
  const { speedKmh, bearingDegrees = 270, gradient = 0 } = leg;
  const distanceM = (speedKmh * 1000 * elapsedMs) / HOUR_MS;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  return {
    ...offsetFix(fix, distanceM * Math.sin(bearing), distanceM * Math.cos(bearing)),
    timestamp: fix.timestamp + elapsedMs,
    altitudeM: (fix.altitudeM ?? 0) + distanceM * gradient,
  };
}

/** Returns the fixes that a receiver reports along `legs`. Equal arguments give equal fixes. */
export function generateFixes(legs: readonly Leg[], options: FixOptions = {}): LocationFix[] {
  const { start: [lon, lat] = SARRIA, startedAt = FIRST_FIX_TIMESTAMP } = options;
  const { intervalMs = 5 * SECOND_MS, accuracyM = 5 } = options;
  const { noiseM = 0, altitudeNoiseM = 0, correlationMs = 0, seed = 0 } = options;
  const drawGaussian = createGaussianGenerator(seed);
  const correlation = Math.exp(-intervalMs / correlationMs);
  const drawEastNoise = createNoiseGenerator(drawGaussian, correlation);
  const drawNorthNoise = createNoiseGenerator(drawGaussian, correlation);
  const drawAltitudeNoise = createNoiseGenerator(drawGaussian, correlation);

  const fixes: LocationFix[] = [];
  let legStart: LocationFix = { lon, lat, timestamp: startedAt, accuracyM, altitudeM: 450 };
  let timestamp = startedAt;
  for (const leg of legs) {
    for (; timestamp <= legStart.timestamp + leg.durationMs; timestamp += intervalMs) {
      if (leg.hasSignal === false) continue;
      const exactFix = advanceFix(legStart, leg, timestamp - legStart.timestamp);
      fixes.push({
        ...offsetFix(exactFix, noiseM * drawEastNoise(), noiseM * drawNorthNoise()),
        altitudeM: (exactFix.altitudeM ?? 0) + altitudeNoiseM * drawAltitudeNoise(),
      });
    }
    legStart = advanceFix(legStart, leg, leg.durationMs);
  }
  return fixes;
}
