import { AppError, getCoordinates, getPointAtKm, HOUR_MS, MINUTE_MS } from '@vieira/core';
import { chunk, noop } from 'es-toolkit';
import { createTestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { createStopLeg, createWalkLeg, generateFixes } from '../../../test/utils/generateFixes';
import { serveForecasts } from '../../../test/utils/guideFixtures';
import { startWalker, type Walker } from '../../../test/utils/startWalker';
import { getFrancesRoute } from '../../../test/utils/francesRoute';
import { createRuntime } from '../runtime/createRuntime';
import { updateUserSettings } from '../session/userSettings';
import { getOpenStageStore } from './openStages';

beforeEach(() => jest.useFakeTimers());

function generateKilometer({ services }: Walker) {
  return generateFixes([createWalkLeg(1000)], { startedAt: services.clock.getTime() });
}

describe('storing fixes', () => {
  it('has the open stage and 12 km after a kill and an offline relaunch', async () => {
    const walker = await startWalker(12);
    walker.services.connectivity.setOnline(false);
    const stageBeforeKill = walker.getStage();
    await walker.relaunchApp();
    expect(walker.getStage()).toEqual(stageBeforeKill);
    expect(walker.getStage()?.distanceKm).toBeCloseTo(12, 1);
  });

  it('stores a batch that starts the process while Auth and the network never answer', async () => {
    const walker = await startWalker();
    const { services } = walker;
    walker.session.runtime.stopRuntime();
    services.device.setForeground(false);
    services.auth.subscribe = () => noop;
    services.recordBackend.fetchRecord = () => new Promise(noop);
    const headlessRuntime = createRuntime(services);
    void services.location.deliverFixes(generateKilometer(walker));
    await flushPromises();
    headlessRuntime.stopRuntime();

    await walker.relaunchApp();
    expect(walker.getStage()?.distanceKm).toBeCloseTo(1, 1);
  });

  it('loses no batch when task calls overlap', async () => {
    const walker = await startWalker();
    await Promise.all(
      chunk(generateKilometer(walker), 10).map(walker.services.location.deliverFixes),
    );
    expect(walker.getStage()?.distanceKm).toBeCloseTo(1, 1);
  });

  it("keeps everything of an open stage in the user's storage scope", async () => {
    const { services, walkId, getStage } = await startWalker(3);
    const idPattern = new RegExp(`${walkId}|${getStage()?.id ?? ''}`);
    const entries = [...services.storage.values].filter((entry) => idPattern.test(entry.join()));
    expect(entries.filter(([key]) => !key.startsWith('users/anna/'))).toEqual([]);
  });

  it('reports a full disk until a write succeeds', async () => {
    const { services, session, walkDistance } = await startWalker();
    services.storage.capacityBytes = 0;
    await walkDistance(0.1);
    expect(getOpenStageStore(session).getState().failure).toBe('storage');
    services.storage.capacityBytes = Infinity;
    await walkDistance(0.1);
    expect(getOpenStageStore(session).getState().failure).toBeNull();
  });

  it.each([
    ['surveyed', 1],
    ['approximate', 0],
  ] as const)('on leaving a %s line plays %i warning haptics', async (lineAccuracy, count) => {
    const route = { ...getFrancesRoute(), lineAccuracy };
    const services = createTestServices();
    services.catalog = { ...services.catalog, getRoute: () => route };
    const { getWalk } = await startWalker(0, services);
    const start = getCoordinates(getPointAtKm(route.line, getWalk()?.startKm ?? 0));
    const fixes = generateFixes([createWalkLeg(800, { bearingDegrees: 180 })], {
      start,
      noiseM: 4,
    });
    await services.location.replayFixes(fixes, 1);
    expect(services.device.haptics.filter((kind) => kind === 'warning')).toHaveLength(count);
  });
});

describe('publishing progress', () => {
  it('sends the rounded position with the first usable fix', async () => {
    const { services } = await startWalker(0.01);
    expect(services.recordBackend.listRecords('walks')).toMatchObject([
      { progress: { kmAlong: 652 } },
    ]);
  });

  it('sends the walk and the presence every five minutes in the background', async () => {
    const { services, session } = await startWalker();
    await updateUserSettings(session, { visibleOnTrail: true });
    services.device.setForeground(false);
    await flushPromises();
    const writeRecord = jest.spyOn(services.recordBackend, 'writeRecord');
    const writePresence = jest.spyOn(services.trailBackend, 'writePresence');
    await services.location.replayFixes(generateFixes([createStopLeg(HOUR_MS - MINUTE_MS)]), 1);
    expect(writeRecord).toHaveBeenCalledTimes(12);
    const presenceTimes = new Set(writePresence.mock.calls.map(([presence]) => presence.updatedAt));
    expect(presenceTimes.size).toBe(12);
  });

  it("ends the task within Android's 15 s when requests hang", async () => {
    const walker = await startWalker();
    const { device, location, recordBackend } = walker.services;
    device.setForeground(false);
    recordBackend.fetchRecord = () => new Promise(noop);
    recordBackend.writeRecord = () => new Promise(noop);
    const onTaskEnd = jest.fn();
    void location.deliverFixes(generateKilometer(walker)).then(onTaskEnd);
    await jest.advanceTimersByTimeAsync(14_000);
    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('retries without a timer a request that failed while the phone seemed connected', async () => {
    const { services, walkDistance, getWalk } = await startWalker();
    const writeRecord = jest.spyOn(services.recordBackend, 'writeRecord');
    writeRecord.mockRejectedValue(new AppError('unavailable', 'No route to host'));
    await walkDistance(1);
    writeRecord.mockRestore();
    await walkDistance(1);
    expect(getWalk()?.openStage?.km).toBeCloseTo(2, 1);
    expect(services.recordBackend.listRecords('walks')).toEqual([getWalk()]);
  });
});

it('publishes the last km on the route with `isOffRoute` for a fix far from the line', async () => {
  const { services, getWalk } = await startWalker();
  const startedAt = services.clock.getTime();
  await services.location.replayFixes(
    generateFixes([createWalkLeg(200)], { start: [-3.7, 40.42], startedAt }),
  );
  expect(getWalk()?.progress).toMatchObject({ kmAlong: 652, isOffRoute: true });
});

it('repeats a failed forecast prefetch with the next publication', async () => {
  const { services, walkDistance } = await startWalker();
  const requestedStageIds = serveForecasts(services);
  await walkDistance(1);
  expect(requestedStageIds).toEqual(['frances-29', 'frances-30', 'frances-31']);
});
