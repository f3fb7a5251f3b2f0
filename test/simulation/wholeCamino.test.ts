import {
  decodeTrack,
  getFormatter,
  getLocalDate,
  getMediaFileId,
  isMediaUploaded,
  listJournalRows,
  MEDIA_COLLECTIONS,
  MEDIA_VARIANTS,
  MINUTE_MS,
  summarizeWalk,
  type MediaReference,
  type StageLog,
  type WalkJournal,
} from '@vieira/core';
import { countBy, sortBy, sum, sumBy } from 'es-toolkit';
import { getMediaPath } from '../../app/controllers/photos/localMedia';
import { DELIVERY_WEIGHTS } from './createUnreliableNetwork';
import { runSimulation, type SimulationResult } from './runSimulation';
import { measurePathKm } from './walkStage';

/** `SIMULATION=full` walks the whole Francés. `SIMULATION_SEED` selects the actions and faults. */
const seed = String(process.env.SIMULATION_SEED ?? 1);
const { stageCount, minKillCount, timeoutMs } =
  process.env.SIMULATION === 'full'
    ? { stageCount: 33, minKillCount: 100, timeoutMs: 20 * MINUTE_MS }
    : { stageCount: 4, minKillCount: 12, timeoutMs: 8 * MINUTE_MS };

/** The tracker's smoothing shortens corners, and a pause omits the step across it. */
const DISTANCE_TOLERANCE = 0.02;

let result: SimulationResult;

beforeAll(async () => {
  result = await runSimulation(seed, stageCount);
  const { killCount, deliveries, model } = result;
  console.info({ killCount, itemCount: model.listItems().length, ...countBy(deliveries, String) });
}, timeoutMs);

describe(`faults of ${stageCount} stages with seed ${seed}`, () => {
  it(`include at least ${minKillCount} process kills`, () => {
    expect(result.killCount).toBeGreaterThanOrEqual(minKillCount);
  });

  it('include every kind of request failure', () => {
    expect(new Set(result.deliveries)).toEqual(new Set(Object.keys(DELIVERY_WEIGHTS)));
  });
});

describe('the server', () => {
  it('has every acknowledged item', () => {
    expect(result.model.findLostItems(result.server.items)).toEqual([]);
  });

  it('has every acknowledged edit', () => {
    expect(result.model.findStaleItems(result.server.items)).toEqual([]);
  });

  it('has no item twice', () => {
    expect(result.model.findDuplicatedItems(result.server.items)).toEqual([]);
  });

  it('has no deleted item', () => {
    expect(result.model.findDeletedItems(result.server.items)).toEqual([]);
  });

  it('has the finished walk and not the deleted one', () => {
    expect(result.server.records.walks).toMatchObject([{ status: 'finished' }]);
  });
});

describe('phones', () => {
  it('leave no operation in the queue', () => {
    expect(result.queuedOperations).toEqual([]);
  });

  it("hold the server's records", () => {
    expect(result.phoneRecords).toEqual(result.server.records);
  });

  it('restore the same records after a new sign-in', () => {
    expect(result.restoredRecords).toEqual(result.phoneRecords);
  });

  it('receive the messages in the order they were written', () => {
    const { model, receivedTexts } = result;
    const writtenTexts = model.listItems().map(({ key }) => key);
    expect(receivedTexts).toEqual(writtenTexts.filter((text) => receivedTexts.includes(text)));
  });
});

describe('media files', () => {
  function listExpectedFiles(): MediaReference[] {
    return MEDIA_COLLECTIONS.flatMap((collection) =>
      result.server.records[collection].flatMap(({ id }) =>
        MEDIA_VARIANTS.map((variant) => ({ collection, recordId: id, variant })),
      ),
    );
  }

  it('on the server are exactly those of the photos and stamps', () => {
    expect(new Set(result.server.mediaFileIds)).toEqual(
      new Set(listExpectedFiles().map(getMediaFileId)),
    );
  });

  it('on the phone are exactly those of the photos and stamps', () => {
    const expectedPaths = listExpectedFiles().map((file) => getMediaPath(result.userId, file));
    expect(new Set(result.phoneFilePaths)).toEqual(new Set(expectedPaths));
  });

  it('have their URL in every photo and stamp', () => {
    const { photos, stamps } = result.server.records;
    expect([...photos, ...stamps].filter((record) => !isMediaUploaded(record))).toEqual([]);
  });
});

describe('the distance', () => {
  function getJournal(): WalkJournal {
    const { walks, journalEntries, ...records } = result.phoneRecords;
    const [walk] = walks;
    if (!walk) throw new Error('The phone has no walk');
    return { ...records, walk, entries: journalEntries, encouragements: [] };
  }

  function getRecapKm(): number {
    const { walk, stageLogs } = getJournal();
    return summarizeWalk(walk, stageLogs, getLocalDate(Date.now())).km;
  }

  /** Returns the largest relative difference between `getKm` and a stage's generated distance. */
  function getMaxStageError(getKm: (stageLog: StageLog) => number): number {
    const stageKms = sortBy(result.server.records.stageLogs, ['startedAt']).map(getKm);
    return Math.max(
      ...result.generatedStageKms.map((generatedKm, index) =>
        Math.abs((stageKms[index] ?? 0) / generatedKm - 1),
      ),
    );
  }

  it('of each stage log is the generated one', () => {
    expect(getMaxStageError(({ km }) => km)).toBeLessThan(DISTANCE_TOLERANCE);
  });

  it('of each stored track is the generated one', () => {
    expect(getMaxStageError(({ track }) => measurePathKm(decodeTrack(track)))).toBeLessThan(
      DISTANCE_TOLERANCE,
    );
  });

  it('in the recap is the generated one', () => {
    expect(Math.abs(getRecapKm() / sum(result.generatedStageKms) - 1)).toBeLessThan(
      DISTANCE_TOLERANCE,
    );
  });

  it("of the journal's days adds up to the recap's", () => {
    const rows = listJournalRows(getJournal(), getLocalDate(Date.now()));
    const journalKm = sumBy(rows, (row) =>
      row.type === 'dayItem' && row.item.type === 'stageLog' ? row.item.stageLog.km : 0,
    );
    expect(journalKm).toBeCloseTo(getRecapKm());
  });

  it("on the follower page is the recap's", () => {
    expect(result.followPageHtml).toContain(
      `<dd>${getFormatter('en').formatKm(getRecapKm())}</dd>`,
    );
  });
});
