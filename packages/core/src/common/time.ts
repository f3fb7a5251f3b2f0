import { formatISO } from 'date-fns/formatISO';
import * as z from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** A calendar date, `YYYY-MM-DD`, in the time zone where the record was created. */
export const localDateSchema = z.iso.date();

/** Returns the calendar date of `timestamp` in the time zone of this process. */
export function getLocalDate(timestamp: number): string {
  return formatISO(timestamp, { representation: 'date' });
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
}

export const systemClock: Clock = { getTime: () => Date.now() };
