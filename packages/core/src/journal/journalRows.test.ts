import {
  createEncouragement,
  createEntry,
  createJournal,
  createPhoto,
  createPlace,
  createStageLog,
  createWalk,
  getDateOfDay,
} from '../../../../test/utils/journalFixtures';
import { groupJournalDays, type WalkJournal } from './journalDays';
import { listJournalRows } from './journalRows';

function describeRows(changes: Partial<WalkJournal>, todayNumber = 400): string[] {
  return listJournalRows(createJournal(changes), getDateOfDay(todayNumber)).map((row) => {
    if (row.type === 'dayHeader') return `day ${row.day.dayNumber}`;
    if (row.type === 'gap') return `gap of ${row.dayCount}`;
    return row.type === 'dayItem' ? row.item.type : row.type;
  });
}

it('lists the newest day first', () => {
  const stageLogs = [createStageLog(1), createStageLog(2)];
  expect(describeRows({ stageLogs })).toEqual(['day 2', 'stageLog', 'day 1', 'stageLog']);
});

it("puts a day's records under one header", () => {
  const rows = describeRows({
    stageLogs: [createStageLog(1)],
    entries: [createEntry(1)],
    photos: [createPhoto(1), createPhoto(1)],
    places: [createPlace(1)],
  });
  expect(rows).toEqual(['day 1', 'stageLog', 'photos', 'entry', 'place']);
});

it('marks a past day without a stage as a rest day', () => {
  expect(describeRows({ entries: [createEntry(1)] })).toEqual(['day 1', 'restDay', 'entry']);
});

it('does not mark today as a rest day', () => {
  expect(describeRows({ entries: [createEntry(1)] }, 1)).toEqual(['day 1', 'entry']);
});

it('collapses a long pause into one row', () => {
  const rows = describeRows({ stageLogs: [createStageLog(1), createStageLog(367)] });
  expect(rows).toEqual(['day 367', 'stageLog', 'gap of 365', 'day 1', 'stageLog']);
});

it('lists records from before day 1', () => {
  expect(describeRows({ photos: [createPhoto(-3)] })).toEqual(['day before', 'photos']);
});

it('lists records from after the last stage of a finished walk', () => {
  const rows = describeRows({
    walk: createWalk({ status: 'finished' }),
    stageLogs: [createStageLog(1)],
    entries: [createEntry(9)],
  });
  expect(rows).toEqual(['day after', 'entry', 'day 1', 'stageLog']);
});

describe('an open stage', () => {
  const walk = createWalk({ openStage: { id: 'stage-1', date: getDateOfDay(1), km: 4 } });

  it('appears on its day', () => {
    expect(describeRows({ walk })).toEqual(['day 1', 'openStage']);
  });

  it('is replaced by its log', () => {
    const stageLogs = [createStageLog(1, { id: 'stage-1' })];
    expect(describeRows({ walk, stageLogs })).toEqual(['day 1', 'stageLog']);
  });
});

describe("an entry's photos", () => {
  const photo = createPhoto(1);

  it("are not repeated among the day's photos", () => {
    const entries = [createEntry(1, { photoIds: [photo.id] })];
    expect(describeRows({ entries, photos: [photo] }, 1)).toEqual(['day 1', 'entry']);
  });

  it('exclude a deleted photo', () => {
    const entries = [createEntry(1, { photoIds: ['deleted', photo.id] })];
    const [day] = groupJournalDays(createJournal({ entries, photos: [photo] }));
    expect(day?.entries[0]?.photos).toEqual([photo]);
  });

  it('leave no empty entry when all are deleted', () => {
    const entries = [createEntry(1, { text: '', photoIds: ['deleted'] })];
    expect(describeRows({ entries })).toEqual([]);
  });
});

it("dates a message in the walk's time zone", () => {
  const encouragements = [createEncouragement(Date.parse('2024-05-10T22:30:00Z'))];
  expect(groupJournalDays(createJournal({ encouragements }))[0]?.date).toBe('2024-05-11');
});

it("lists a message when the walk's time zone is unknown", () => {
  const walk = createWalk({ timeZone: 'Unknown/Zone' });
  expect(describeRows({ walk, encouragements: [createEncouragement(0)] })).toContain(
    'encouragement',
  );
});
