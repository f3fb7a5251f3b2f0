import { chunk, minBy, range, sortBy } from 'es-toolkit';
import { DAY_MS } from '../common';
import type { Route } from '../routes';
import type { Walk } from '../walk';
import type { Stamp } from './stamp';

export const STAMPS_PER_PAGE = 4;

/** Pilgrims also collect stamps on the days just before setting out and after arriving. */
const STAMP_DATE_MARGIN_MS = 3 * DAY_MS;

/** Lists the dates that a stamp of `walk` can have, newest first and including `stampDate`. */
export function listStampDates(walk: Walk, today: string, stampDate: string): string[] {
  const walkStart = Date.parse(walk.startDate ?? today) - STAMP_DATE_MARGIN_MS;
  const walkEnd = Date.parse(walk.finishDate ?? today) + STAMP_DATE_MARGIN_MS;
  const firstDay = Math.min(walkStart, Date.parse(stampDate));
  const lastDay = Math.max(Math.min(walkEnd, Date.parse(today)), Date.parse(stampDate));
  return range(lastDay, firstDay - DAY_MS, -DAY_MS).map((day) =>
    new Date(day).toISOString().slice(0, 10),
  );
}

/** Returns the name of the village or stage boundary nearest to `kmAlong`. */
export function findStampPlace({ villages, stages }: Route, kmAlong: number): string | null {
  const stageBoundaries = stages.flatMap((stage) => [
    { name: stage.startName, kmAlong: stage.startKm },
    { name: stage.endName, kmAlong: stage.endKm },
  ]);
  const candidates = [...villages, ...stageBoundaries];
  return minBy(candidates, (candidate) => Math.abs(candidate.kmAlong - kmAlong))?.name ?? null;
}

/** Splits `stamps` into pages in the order of collection. The last page always has a free slot. */
export function buildPassportPages(stamps: readonly Stamp[]): Stamp[][] {
  const pages = chunk(sortBy(stamps, ['date', 'createdAt', 'id']), STAMPS_PER_PAGE);
  return stamps.length % STAMPS_PER_PAGE === 0 ? [...pages, []] : pages;
}
