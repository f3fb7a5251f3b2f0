import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common';
import { measureStepM } from './fixWindow';
import type { LocationFix } from './locationFix';

const MAX_SPEED_KMH = 15;
/** The stricter limit where a vehicle is as likely as a walker: in a signal gap or after a ride. */
const MAX_WALKING_SPEED_KMH = 7;
export const SPEED_WINDOW_MS = 30 * SECOND_MS;

/** Noise alone implies more than 15 km/h between fixes a second apart, so short steps are exempt. */
const MIN_JUMP_M = 30;
const JUMP_ACCURACY_FACTOR = 1.5;

const MIN_GAP_MS = 2 * MINUTE_MS;
const MAX_WALKED_GAP_MS = 20 * MINUTE_MS;
/** A gap of any duration that ends this near to its start was a rest. */
const MAX_REST_DISPLACEMENT_M = 100;

function measureSpeedKmh(from: LocationFix, to: LocationFix): number {
  return measureStepM(from, to) / 1000 / ((to.timestamp - from.timestamp) / HOUR_MS);
}

export function isWalkingSpeed(from: LocationFix, to: LocationFix): boolean {
  return measureSpeedKmh(from, to) <= MAX_WALKING_SPEED_KMH;
}

function isPlausibleStep(from: LocationFix, to: LocationFix): boolean {
  const distanceM = measureStepM(from, to);
  const noiseM = Math.max(MIN_JUMP_M, JUMP_ACCURACY_FACTOR * (from.accuracyM + to.accuracyM));
  if (distanceM <= noiseM) return true;

  const durationMs = to.timestamp - from.timestamp;
  if (durationMs < MIN_GAP_MS) return measureSpeedKmh(from, to) <= MAX_SPEED_KMH;
  if (durationMs <= MAX_WALKED_GAP_MS) return isWalkingSpeed(from, to);
  return distanceM <= MAX_REST_DISPLACEMENT_M;
}

/** Checks the step to `fix` from the last of `previousFixes` and from each in the speed window. */
export function isReachableOnFoot(
  previousFixes: readonly LocationFix[],
  fix: LocationFix,
): boolean {
  const lastFix = previousFixes.at(-1);
  return previousFixes
    .filter((from) => from === lastFix || fix.timestamp - from.timestamp < SPEED_WINDOW_MS)
    .every((from) => isPlausibleStep(from, fix));
}
