import { groupBy, sortBy, uniq } from 'es-toolkit';
import { getDateInTimeZone } from '../common/time';
import type { Encouragement } from '../followers';
import type { Place } from '../map';
import type { Photo, Stamp } from '../photos';
import type { StageLog, Walk } from '../walk';
import { getUnloggedOpenStage } from '../walk/walkTotals';
import type { JournalEntry } from './journalEntry';
import { getWalkDayNumber, type WalkDayNumber } from './walkSummary';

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
  dayNumber: WalkDayNumber;
  stageLogs: StageLog[];
  openStage: Walk['openStage'];
  entries: EntryWithPhotos[];
  /** The photos that no entry shows. */
  photos: Photo[];
  places: Place[];
  stamps: Stamp[];
  encouragements: Encouragement[];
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
  const openStage = getUnloggedOpenStage(walk, journal.stageLogs);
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
      dayNumber: getWalkDayNumber(walk, journal.stageLogs, date),
      stageLogs: groups.stageLogs[date] ?? [],
      openStage: openStage?.date === date ? openStage : null,
      entries: groups.entries[date] ?? [],
      photos: groups.photos[date] ?? [],
      places: groups.places[date] ?? [],
      stamps: groups.stamps[date] ?? [],
      encouragements: groups.encouragements[date] ?? [],
    }));
}
