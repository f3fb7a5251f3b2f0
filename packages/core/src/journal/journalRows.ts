import type { Encouragement } from '../followers';
import type { Place } from '../map';
import type { Photo, Stamp } from '../photos';
import type { StageLog } from '../walk';
import {
  groupJournalDays,
  type EntryWithPhotos,
  type JournalDay,
  type WalkJournal,
} from './journalDays';

/** A part of one day's card. */
export type DayItem = { key: string } & (
  | { type: 'stageLog'; stageLog: StageLog }
  | { type: 'openStage'; km: number }
  | { type: 'restDay' }
  | { type: 'photos'; photos: Photo[] }
  | ({ type: 'entry' } & EntryWithPhotos)
  | { type: 'place'; place: Place }
  | { type: 'stamps'; stamps: Stamp[] }
);

export type JournalRow = { key: string } & (
  | { type: 'dayHeader'; day: JournalDay }
  | { type: 'dayItem'; item: DayItem; isFirst: boolean; isLast: boolean }
  | { type: 'encouragement'; encouragement: Encouragement }
  | { type: 'gap'; dayCount: number }
);

function isRestDay(day: JournalDay, today: string): boolean {
  const hasStage = day.stageLogs.length > 0 || day.openStage !== null;
  return typeof day.dayNumber === 'number' && !hasStage && day.date < today;
}

function listDayItems(day: JournalDay, today: string): DayItem[] {
  const { date, openStage, photos, stamps } = day;
  const items: DayItem[] = [];
  if (isRestDay(day, today)) items.push({ key: `restDay/${date}`, type: 'restDay' });
  for (const stageLog of day.stageLogs)
    items.push({ key: stageLog.id, type: 'stageLog', stageLog });
  if (openStage) items.push({ key: 'openStage', type: 'openStage', km: openStage.km });
  if (photos.length > 0) items.push({ key: `photos/${date}`, type: 'photos', photos });
  for (const item of day.entries) items.push({ key: item.entry.id, type: 'entry', ...item });
  for (const place of day.places) items.push({ key: place.id, type: 'place', place });
  if (stamps.length > 0) items.push({ key: `stamps/${date}`, type: 'stamps', stamps });
  return items;
}

/** Consecutive days without a record share one row, because a walk can be paused for a year. */
function listGapRows({ date, dayNumber }: JournalDay, earlierDay?: JournalDay): JournalRow[] {
  if (typeof dayNumber !== 'number') return [];
  const earlierNumber = typeof earlierDay?.dayNumber === 'number' ? earlierDay.dayNumber : 0;
  const dayCount = dayNumber - earlierNumber - 1;
  return dayCount > 0 ? [{ key: `gap/${date}`, type: 'gap', dayCount }] : [];
}

/** Flattens a journal to the rows of a virtualized list, newest day first. */
export function listJournalRows(journal: WalkJournal, today: string): JournalRow[] {
  return groupJournalDays(journal).flatMap((day, dayIndex, days): JournalRow[] => [
    { key: `dayHeader/${day.date}`, type: 'dayHeader', day },
    ...listDayItems(day, today).map((item, index, items) => ({
      key: item.key,
      type: 'dayItem' as const,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
    ...day.encouragements.map((encouragement) => ({
      key: encouragement.id,
      type: 'encouragement' as const,
      encouragement,
    })),
    ...listGapRows(day, days[dayIndex + 1]),
  ]);
}
