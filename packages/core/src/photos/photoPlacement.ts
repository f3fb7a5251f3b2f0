import { getLocalDate } from '../common';
import type { Coordinates } from '../geometry';
import { getWalkEndDate } from '../journal/walkSummary';
import type { StageLog, Walk } from '../walk';
import type { Photo } from './photo';

/** When and where a photo was taken. */
export interface PhotoCapture {
  takenAt: number;
  /** The calendar date at the place of capture. */
  date: string;
  coordinates: Coordinates | null;
}

/** A walk's first and last day, as the journal shows them. */
interface WalkDates {
  startDate: string | null;
  endDate: string | null;
}

/** `stageLogs` may include those of other walks. */
export function getWalkDates(walk: Walk, stageLogs: readonly StageLog[]): WalkDates {
  const walkLogs = stageLogs.filter(({ walkId }) => walkId === walk.id);
  return { startDate: walk.startDate, endDate: getWalkEndDate(walk, walkLogs) };
}

/** Returns the day of a walk that is nearest to the date of `now`. */
export function getNearestWalkDate({ startDate, endDate }: WalkDates, now: number): string {
  const today = getLocalDate(now);
  if (startDate !== null && today < startDate) return startDate;
  return endDate !== null && today > endDate ? endDate : today;
}

/**
 * Returns a new photo's day, time and position. A photo that was not taken during the walk goes on
 * `fallbackDate` without a position, which could be the walker's home.
 */
export function getPhotoPlacement(
  walkDates: WalkDates,
  capture: PhotoCapture | null,
  now: number,
  fallbackDate = getNearestWalkDate(walkDates, now),
): Pick<Photo, 'date' | 'takenAt' | 'lon' | 'lat'> {
  const isDuringWalk =
    capture !== null &&
    walkDates.startDate !== null &&
    capture.date >= walkDates.startDate &&
    capture.date <= getNearestWalkDate(walkDates, now);
  if (!isDuringWalk) return { date: fallbackDate, takenAt: now, lon: null, lat: null };
  const [lon, lat] = capture.coordinates ?? [null, null];
  return { date: capture.date, takenAt: capture.takenAt, lon, lat };
}
