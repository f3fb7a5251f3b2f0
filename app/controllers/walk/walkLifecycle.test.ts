import {
  DAY_MS,
  decodeTrack,
  getDefaultSection,
  HOUR_MS,
  MINUTE_MS,
  splitTrackSegments,
} from '@vieira/core';
import { range } from 'es-toolkit';
import { createTestServices } from '../../../test/utils/createTestServices';
import { createWriteLimit } from '../../../test/utils/createWriteLimit';
import { flushPromises } from '../../../test/utils/flushPromises';
import { getFrancesRoute } from '../../../test/utils/francesRoute';
import { createWalkLeg, generateFixes } from '../../../test/utils/generateFixes';
import { startSession } from '../../../test/utils/startRuntime';
import { startWalker } from '../../../test/utils/startWalker';
import { STAGE_ENDING, startFrancesWalk } from '../../../test/utils/walkFixtures';
import { editOvernightStop } from './editOvernightStop';
import {
  discardStage,
  endStage,
  finishWalk,
  pauseWalk,
  planWalk,
  startRecording,
} from './walkLifecycle';

beforeEach(() => jest.useFakeTimers());

describe('planWalk', () => {
  it('refuses a route that the user has not bought', async () => {
    const session = await startSession(createTestServices());
    const route = { ...getFrancesRoute(), productId: 'route.le_puy' };
    await expect(planWalk(session, route, getDefaultSection(route))).rejects.toMatchObject({
      reason: 'routeLocked',
    });
  });
});

describe('startRecording', () => {
  it('pauses the other walk and keeps its open stage', async () => {
    const { session, walkDistance, getWalk, getStage } = await startWalker(1);
    await startFrancesWalk(session, 'frances-1');
    await walkDistance(2);
    expect(getWalk()?.status).toBe('paused');
    expect(getStage()?.distanceKm).toBeCloseTo(1, 1);
  });

  it('starts the next stage where the last one ended', async () => {
    const { session, walkId, getStage, listStageLogs } = await startWalker(3);
    await endStage(session, walkId, STAGE_ENDING);
    await startRecording(session, walkId);
    expect(getStage()).toMatchObject({
      startName: STAGE_ENDING.endName,
      startKm: listStageLogs()[0]?.endKm,
    });
  });

  it('refuses a finished walk', async () => {
    const { session, walkId } = await startWalker();
    await finishWalk(session, walkId);
    await expect(startRecording(session, walkId)).rejects.toMatchObject({ reason: 'walkClosed' });
  });
});

describe('pauseWalk', () => {
  it('leaves the time and distance of a pause out of the stage log', async () => {
    const { services, session, walkId, walkDistance, listStageLogs } = await startWalker(1);
    await pauseWalk(session);
    await walkDistance(2);
    services.clock.advanceTime(HOUR_MS);
    await startRecording(session, walkId);
    await walkDistance(1);
    await endStage(session, walkId, STAGE_ENDING);

    const [stageLog] = listStageLogs();
    expect(stageLog?.km).toBeCloseTo(2, 1);
    expect(stageLog?.durationMs).toBeLessThan(28 * MINUTE_MS);
    expect(splitTrackSegments(decodeTrack(stageLog?.track ?? ''))).toHaveLength(2);
  });
});

describe('endStage', () => {
  it('logs the stage once when it is called twice', async () => {
    const { session, walkId, listStageLogs } = await startWalker(1);
    await Promise.all([
      endStage(session, walkId, STAGE_ENDING),
      endStage(session, walkId, STAGE_ENDING),
    ]);
    expect(listStageLogs()).toMatchObject([{ overnightPlace: 'Casa Ana', stageId: null }]);
  });

  it.each([
    [false, 'active'],
    [true, 'finished'],
  ])('with finishesWalk %s leaves the walk %s', async (finishesWalk, status) => {
    const { session, walkId, getWalk } = await startWalker(1);
    await endStage(session, walkId, { ...STAGE_ENDING, finishesWalk });
    expect(getWalk()).toMatchObject({ status, openStage: null });
  });

  it.each(range(1, 9))(
    'is completed by the next launch after a crash at write %i',
    async (writeCount) => {
      const walker = await startWalker(2);
      const { storage, connectivity } = walker.services;
      connectivity.setOnline(false);
      const { setItem, multiRemove } = storage;
      const { interceptCall } = createWriteLimit(writeCount);
      storage.setItem = (key, value) => interceptCall(() => setItem(key, value));
      storage.multiRemove = (keys) => interceptCall(() => multiRemove(keys));
      void endStage(walker.session, walker.walkId, STAGE_ENDING);
      await flushPromises();

      Object.assign(storage, { setItem, multiRemove });
      await walker.relaunchApp();
      const pointCounts = walker.listStageLogs().map(({ track }) => decodeTrack(track).length);
      expect(pointCounts).toEqual([expect.closeTo(160, -1)]);
      expect([walker.getStage(), walker.getWalk()?.openStage]).toEqual([null, null]);
    },
  );

  it('keeps the position between stages across a relaunch', async () => {
    const walker = await startWalker(3);
    await endStage(walker.session, walker.walkId, STAGE_ENDING);
    await walker.relaunchApp();
    const { position } = walker.session.positionStore.getState();
    expect(position?.kmAlong).toBeCloseTo(walker.listStageLogs()[0]?.endKm ?? 0, 1);
  });

  it("fits 35 offline stages in Android's storage and later syncs each once", async () => {
    const services = createTestServices();
    const { session, walkId } = await startWalker(0, services);
    services.connectivity.setOnline(false);
    const fixes = generateFixes([createWalkLeg(25_000)], { intervalMs: 9000 });
    for (let day = 0; day < 35; day++) {
      await startRecording(session, walkId);
      await services.location.replayFixes(fixes);
      await endStage(session, walkId, STAGE_ENDING);
      services.clock.advanceTime(DAY_MS);
    }
    await flushPromises();

    const writeRecord = jest.spyOn(services.recordBackend, 'writeRecord');
    services.connectivity.setOnline(true);
    await session.queue.flushOperationsNow();
    const uploads = writeRecord.mock.calls.filter(([collection]) => collection === 'stageLogs');
    expect(uploads).toHaveLength(35);
    const expectedLog = { km: expect.closeTo(25, 1) as number };
    expect(services.recordBackend.listRecords('stageLogs')).toMatchObject(
      range(35).map(() => expectedLog),
    );
  });
});

describe('finishWalk', () => {
  it('logs the open stage at the nearest village', async () => {
    const { session, walkId, listStageLogs } = await startWalker(0.3);
    await finishWalk(session, walkId);
    expect(listStageLogs()).toMatchObject([{ endName: 'Sarria' }]);
  });

  it('logs no stage that has no distance', async () => {
    const { session, walkId, listStageLogs } = await startWalker();
    await finishWalk(session, walkId);
    expect(listStageLogs()).toEqual([]);
  });
});

describe('editOvernightStop', () => {
  it("moves the latest day's end and the walk's progress to a distant town", async () => {
    const { session, walkId, getWalk, listStageLogs } = await startWalker(1);
    await endStage(session, walkId, STAGE_ENDING);
    for (const stageLog of listStageLogs())
      await editOvernightStop(session, stageLog, 'Portomarín');
    expect(listStageLogs()).toMatchObject([{ endName: 'Portomarín' }]);
    expect(listStageLogs()[0]?.endKm).toBeCloseTo(674, 0);
    expect(getWalk()?.progress?.kmAlong).toBe(674);
  });
});

describe('discardStage', () => {
  it('makes the walk planned again after its first stage', async () => {
    const { session, walkId, getWalk } = await startWalker(1);
    await discardStage(session, walkId);
    expect(getWalk()).toMatchObject({ status: 'planned', startDate: null, progress: null });
  });

  it('returns the progress and the position to the end of the previous stage', async () => {
    const { session, walkId, getWalk, walkDistance } = await startWalker(1);
    await endStage(session, walkId, STAGE_ENDING);
    const kmAlong = getWalk()?.progress?.kmAlong ?? 0;
    await startRecording(session, walkId);
    await walkDistance(2);
    await discardStage(session, walkId);
    expect(getWalk()).toMatchObject({ status: 'active', progress: { kmAlong } });
    expect(session.positionStore.getState().position?.kmAlong).toBeCloseTo(kmAlong, 0);
  });

  it('leaves no track in storage', async () => {
    const { services, session, walkId } = await startWalker(3);
    await discardStage(session, walkId);
    expect([...services.storage.values.keys()].join()).not.toMatch(
      /openStages|trackChunks|records\/stageLogs/,
    );
  });
});
