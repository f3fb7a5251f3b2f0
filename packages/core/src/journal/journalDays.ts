import { attempt, groupBy, memoize, sortBy, uniq } from 'es-toolkit';
import { getLocalDate } from '../common';
import type { Encouragement } from '../followers';
import type { Place } from '../map';
import type { Photo, Stamp } from '../photos';
import { getDayNumber, type StageLog, type Walk } from '../walk';
import type { JournalEntry } from './journalEntry';
import { getWalkEndDate } from './walkSummary';

/** A walk with its records, in any order. */
export interface WalkJournal {
  walk: Walk;
  stageLogs: readonly StageLog[];
  entries: readonly JournalEntry[];
  photos: readonly Photo[];
  places: readonly Place[];
  stamps: readonly Stamp[];
  encouragements: readonly Encouragement[];
}

export interface EntryWithPhotos {
  entry: JournalEntry;
  photos: Photo[];
}

/** Every list is in chronological order. */
export interface JournalDay {
  date: string;
  /** The 1-based day of the walk, or the side of the walk on which `date` lies. */
  dayNumber: number | 'before' | 'after';
  stageLogs: StageLog[];
  openStage: Walk['openStage'];
  entries: EntryWithPhotos[];
  /** The photos that no entry shows. */
  photos: Photo[];
  places: Place[];
  stamps: Stamp[];
  encouragements: Encouragement[];
}

/** Returns null for a `timeZone` that this engine does not know. */
const getDateFormat = memoize((timeZone: string) => {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [, format] = attempt(() => new Intl.DateTimeFormat('en-GB', options));
  return format;
});

function getDateInTimeZone(timestamp: number, timeZone: string): string {
  const dayMonthYear = getDateFormat(timeZone)?.format(timestamp);
  return dayMonthYear?.split('/').reverse().join('-') ?? getLocalDate(timestamp);
}

/** Skips deleted photos, and an entry that had nothing else. */
function attachEntryPhotos({ entries, photos }: WalkJournal): EntryWithPhotos[] {
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  return sortBy(entries, ['createdAt'])
    .map((entry) => ({ entry, photos: entry.photoIds.flatMap((id) => photosById.get(id) ?? []) }))
    .filter((item) => item.entry.text !== '' || item.photos.length > 0);
}

function groupByDate<Item extends { date: string }>(items: readonly Item[], timeKey: keyof Item) {
  return groupBy(sortBy(items, [timeKey]), ({ date }) => date);
}

/** Returns the days that have a record, newest first. */
export function groupJournalDays(journal: WalkJournal): JournalDay[] {
  const { walk } = journal;
  const endDate = getWalkEndDate(walk, journal.stageLogs);
  const isOpenStageLogged = journal.stageLogs.some(({ id }) => id === walk.openStage?.id);
  const openStage = isOpenStageLogged ? null : walk.openStage;
  const attachedPhotoIds = new Set(journal.entries.flatMap(({ photoIds }) => photoIds));
  const unattachedPhotos = journal.photos.filter(({ id }) => !attachedPhotoIds.has(id));

  const groups = {
    stageLogs: groupByDate(journal.stageLogs, 'startedAt'),
    entries: groupBy(attachEntryPhotos(journal), ({ entry }) => entry.date),
    photos: groupByDate(unattachedPhotos, 'takenAt'),
    places: groupByDate(journal.places, 'createdAt'),
    stamps: groupByDate(journal.stamps, 'createdAt'),
    encouragements: groupBy(sortBy(journal.encouragements, ['sentAt']), ({ sentAt }) =>
      getDateInTimeZone(sentAt, walk.timeZone),
    ),
  };
  const dates = Object.values(groups).flatMap((group) => Object.keys(group));
  if (openStage) dates.push(openStage.date);

  return uniq(dates)
    .sort()
    .reverse()
    .map((date) => ({
      date,
      dayNumber:
        endDate !== null && date > endDate ? 'after' : (getDayNumber(walk, date) ?? 'before'),
      stageLogs: groups.stageLogs[date] ?? [],
      openStage: openStage?.date === date ? openStage : null,
      entries: groups.entries[date] ?? [],
      photos: groups.photos[date] ?? [],
      places: groups.places[date] ?? [],
      stamps: groups.stamps[date] ?? [],
      encouragements: groups.encouragements[date] ?? [],
    }));
}
