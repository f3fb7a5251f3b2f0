import {
  DAY_MS,
  HOUR_MS,
  type Encouragement,
  type JournalEntry,
  type Photo,
  type Place,
  type StageLog,
  type Walk,
  type WalkJournal,
} from '@vieira/core';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { buildDemoWalk } from '../../dev/seed/buildDemoWalk';
import { buildEncouragement } from '../../dev/seed/buildEncouragement';
import { buildPhoto, buildPlace } from './recordBuilders';

const OWNER_ID = 'anna';
const FIRST_DAY_AT = Date.UTC(2024, 4, 10, 8);
const { walk: demoWalk, stageLogs: demoLogs } = buildDemoWalk({ ownerId: OWNER_ID });

const getTimeOnDay = (dayNumber: number) => FIRST_DAY_AT + (dayNumber - 1) * DAY_MS;

/** Day 1 is 10 May 2024, and day 0 is the day before. */
export function getDateOfDay(dayNumber: number): string {
  return new Date(getTimeOnDay(dayNumber)).toISOString().slice(0, 10);
}

function createRecordFields() {
  return { id: randomUUID(), ownerId: OWNER_ID, walkId: demoWalk.id, updatedAt: FIRST_DAY_AT };
}

/** Returns an active walk from Sarria to Santiago. */
export function createWalk(changes: Partial<Walk> = {}): Walk {
  return {
    ...demoWalk,
    startedAt: FIRST_DAY_AT,
    startDate: getDateOfDay(1),
    timeZone: 'Europe/Madrid',
    ...changes,
  };
}

/** Returns a stage from Sarria to Portomarín. */
export function createStageLog(dayNumber: number, changes: Partial<StageLog> = {}): StageLog {
  const [demoLog] = demoLogs;
  if (!demoLog) throw new Error('buildDemoWalk returned no stage log');
  const startedAt = getTimeOnDay(dayNumber);
  return {
    ...demoLog,
    ...createRecordFields(),
    date: getDateOfDay(dayNumber),
    startedAt,
    endedAt: startedAt + 6 * HOUR_MS,
    ...changes,
  };
}

export function createEntry(dayNumber: number, changes: Partial<JournalEntry> = {}): JournalEntry {
  return {
    ...createRecordFields(),
    text: 'Mist until Gonzar',
    photoIds: [],
    date: getDateOfDay(dayNumber),
    createdAt: getTimeOnDay(dayNumber),
    ...changes,
  };
}

export function createPhoto(dayNumber: number): Photo {
  return buildPhoto(createWalk(), {
    date: getDateOfDay(dayNumber),
    takenAt: getTimeOnDay(dayNumber),
  });
}

export function createPlace(dayNumber: number): Place {
  return buildPlace(createWalk(), {
    date: getDateOfDay(dayNumber),
    createdAt: getTimeOnDay(dayNumber),
  });
}

export function createEncouragement(sentAt: number): Encouragement {
  const text = 'So proud of you. Look after those feet!';
  return buildEncouragement(createWalk(), { text, sentAt, readAt: sentAt });
}

export function createJournal(changes: Partial<WalkJournal> = {}): WalkJournal {
  return {
    walk: createWalk(),
    stageLogs: [],
    entries: [],
    photos: [],
    places: [],
    stamps: [],
    encouragements: [],
    ...changes,
  };
}

/** Returns a finished walk with a stage, an entry and a message on each day. */
export function createLongJournal(dayCount: number, photoCount: number): WalkJournal {
  const dayNumbers = range(1, dayCount + 1);
  return createJournal({
    walk: createWalk({ status: 'finished' }),
    stageLogs: dayNumbers.map((dayNumber) => createStageLog(dayNumber)),
    entries: dayNumbers.map((dayNumber) => createEntry(dayNumber)),
    encouragements: dayNumbers.map((dayNumber) => createEncouragement(getTimeOnDay(dayNumber))),
    photos: range(photoCount).map((index) => createPhoto((index % dayCount) + 1)),
  });
}
