import { getLocalDate } from '../common';
import type { Coordinates } from '../geometry';
import type { Walk } from '../walk';
import type { Photo } from './photo';

/** When and where a photo was taken. */
export interface PhotoCapture {
  takenAt: number;
  /** The calendar date at the place of capture. */
  date: string;
  coordinates: Coordinates | null;
}

/** Returns the day of `walk` that is nearest to the date of `now`. */
export function getNearestWalkDate({ startDate, finishDate }: Walk, now: number): string {
  const today = getLocalDate(now);
  if (startDate !== null && today < startDate) return startDate;
  return finishDate !== null && today > finishDate ? finishDate : today;
}

/**
 * Returns a new photo's day, time and position. A photo that was not taken during `walk` goes on
 * `fallbackDate` without a position, which could be the walker's home.
 */
export function getPhotoPlacement(
  walk: Walk,
  capture: PhotoCapture | null,
  now: number,
  fallbackDate = getNearestWalkDate(walk, now),
): Pick<Photo, 'date' | 'takenAt' | 'lon' | 'lat'> {
  const isDuringWalk =
    capture !== null &&
    walk.startDate !== null &&
    capture.date >= walk.startDate &&
    capture.date <= getNearestWalkDate(walk, now);
  if (!isDuringWalk) return { date: fallbackDate, takenAt: now, lon: null, lat: null };
  const [lon, lat] = capture.coordinates ?? [null, null];
  return { date: capture.date, takenAt: capture.takenAt, lon, lat };
}
