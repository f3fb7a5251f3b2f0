import { calculatePaceMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '@vieira/core';

const UNKNOWN_PACE = '–:––';

/** 14:32, or 2:31:08 from one hour on. */
export function formatStopwatch(durationMs: number): string {
  const padDigits = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const seconds = padDigits(Math.floor((durationMs % MINUTE_MS) / SECOND_MS));
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatPace(distanceKm: number, durationMs: number): string {
  const paceMs = calculatePaceMs(distanceKm, durationMs);
  return paceMs === null || paceMs >= HOUR_MS ? UNKNOWN_PACE : formatStopwatch(paceMs);
}
