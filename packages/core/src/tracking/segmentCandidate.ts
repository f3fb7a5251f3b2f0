import * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '../common';
import { appendToWindow, measureStepM } from './fixWindow';
import { locationFixSchema, type LocationFix } from './locationFix';
import { isReachableOnFoot, isWalkingSpeed } from './speedFilter';

const CONFIRMATION_MS = 20 * SECOND_MS;
/** Longer than a bus waits at a stop or a traffic light. */
const RIDE_CONFIRMATION_MS = 2 * MINUTE_MS;
const MIN_RIDE_JUMP_COUNT = 2;
const MIN_RIDE_DISTANCE_M = 150;

/** Fixes that continue no segment. They start a new one once they prove to be a walker's. */
export const candidateSchema = z.object({
  /** The first fix that continued no segment. */
  origin: locationFixSchema,
  /** Number of implausible steps since `origin`. */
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

export function extendCandidate(candidate: Candidate | null, fix: LocationFix): Candidate {
  if (!candidate) return { origin: fix, jumpCount: 0, fixes: [fix] };
  if (!isReachableOnFoot(candidate.fixes, fix)) {
    return { ...candidate, jumpCount: candidate.jumpCount + 1, fixes: [fix] };
  }
  // A candidate that outlasts its confirmation time is a vehicle in slow traffic.
  return measureDurationMs(candidate) >= RIDE_CONFIRMATION_MS
    ? { ...candidate, fixes: appendToWindow(candidate.fixes, fix, CONFIRMATION_MS) }
    : { ...candidate, fixes: [...candidate.fixes, fix] };
}

export function isCandidateConfirmed(candidate: Candidate): boolean {
  const durationMs = measureDurationMs(candidate);
  if (!isRide(candidate)) return durationMs >= CONFIRMATION_MS;

  const { origin, fixes } = candidate;
  return (
    durationMs >= RIDE_CONFIRMATION_MS && isWalkingSpeed(fixes[0] ?? origin, fixes.at(-1) ?? origin)
  );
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
