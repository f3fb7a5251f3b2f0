import * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '../common';
import { appendToWindow, measureStepM } from './fixWindow';
import { locationFixSchema, type LocationFix } from './locationFix';
import { isReachableOnFoot, isWalkingSpeed } from './speedFilter';

const CONFIRMATION_MS = 20 * SECOND_MS;
/** After a jump, two sparse fixes do not tell a walker from a bus that is slowing down. */
const CONFIRMATION_FIX_COUNT = 5;
/** Longer than a bus waits at a stop or a traffic light. */
const RIDE_CONFIRMATION_MS = 2 * MINUTE_MS;
const MIN_RIDE_JUMP_COUNT = 3;
const MIN_RIDE_DISTANCE_M = 150;

/** Fixes that continue no segment. They start a new one once they prove to be a walker's. */
export const candidateSchema = z.object({
  /** The first fix that continued no segment. */
  origin: locationFixSchema,
  /** Number of implausible steps, including the one that led to `origin`. */
  jumpCount: z.int().nonnegative(),
  /** The fixes since the last implausible step. */
  fixes: z.array(locationFixSchema),
});
export type Candidate = z.infer<typeof candidateSchema>;

function measureDurationMs({ fixes }: Candidate): number {
  return (fixes.at(-1)?.timestamp ?? 0) - (fixes[0]?.timestamp ?? 0);
}

function isRide({ origin, jumpCount, fixes: [firstFix = origin] }: Candidate): boolean {
  return jumpCount >= MIN_RIDE_JUMP_COUNT && measureStepM(origin, firstFix) >= MIN_RIDE_DISTANCE_M;
}

function hasEnoughFixes(candidate: Candidate): boolean {
  if (candidate.jumpCount > 0 && candidate.fixes.length < CONFIRMATION_FIX_COUNT) return false;
  const minDurationMs = isRide(candidate) ? RIDE_CONFIRMATION_MS : CONFIRMATION_MS;
  return measureDurationMs(candidate) >= minDurationMs;
}

/** `candidate` must not be confirmed yet. */
export function extendCandidate(candidate: Candidate, fix: LocationFix): Candidate {
  if (!isReachableOnFoot(candidate.fixes, fix)) {
    return { ...candidate, jumpCount: candidate.jumpCount + 1, fixes: [fix] };
  }
  // Enough fixes that did not confirm the candidate come from a vehicle in slow traffic.
  return hasEnoughFixes(candidate)
    ? { ...candidate, fixes: appendToWindow(candidate.fixes, fix, CONFIRMATION_MS) }
    : { ...candidate, fixes: [...candidate.fixes, fix] };
}

export function isCandidateConfirmed(candidate: Candidate): boolean {
  if (!hasEnoughFixes(candidate)) return false;
  const { origin, fixes } = candidate;
  return !isRide(candidate) || isWalkingSpeed(fixes[0] ?? origin, fixes.at(-1) ?? origin);
}

/** Checks whether `fix` returns from the candidate to the segment that ends in `segmentFix`. */
export function isCandidateSpike(
  candidate: Candidate,
  segmentFix: LocationFix,
  fix: LocationFix,
): boolean {
  const candidateFix = candidate.fixes.at(-1) ?? candidate.origin;
  if (candidateFix.timestamp - candidate.origin.timestamp >= CONFIRMATION_MS) return false;
  return measureStepM(segmentFix, fix) < measureStepM(candidateFix, fix);
}
