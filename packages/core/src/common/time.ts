import { formatISO } from 'date-fns/formatISO';
import { attempt, memoize } from 'es-toolkit';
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

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns null for a `timeZone` that this engine does not know. */
const getDateFormat = memoize((timeZone: string) => {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [, format] = attempt(() => new Intl.DateTimeFormat('en-GB', options));
  return format;
});

/** Falls back to the time zone of this process if `timeZone` is unknown. */
export function getDateInTimeZone(timestamp: number, timeZone: string): string {
  const dayMonthYear = getDateFormat(timeZone)?.format(timestamp);
  return dayMonthYear?.split('/').reverse().join('-') ?? getLocalDate(timestamp);
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
}

export const systemClock: Clock = { getTime: () => Date.now() };
