import { MINUTE_MS, type Walk } from '@vieira/core';
import { flushPromises } from '../../../test/utils/flushPromises';
import { serveForecasts } from '../../../test/utils/guideFixtures';
import { startWalker, type Walker } from '../../../test/utils/startWalker';
import { STAGE_ENDING } from '../../../test/utils/walkFixtures';
import { changeLanguage } from '../runtime/language';
import { signOut } from '../session/sessionLifecycle';
import { getLocationAccessStore } from './locationAccess';
import { discardStage, endStage, finishWalk, pauseWalk } from './walkLifecycle';

beforeEach(() => jest.useFakeTimers());

async function editOnOtherPhone({ services, getWalk }: Walker, changes: Partial<Walk>) {
  const walk = getWalk();
  services.clock.advanceTime(MINUTE_MS);
  const updatedAt = services.clock.getTime();
  if (walk) await services.recordBackend.writeRecord('walks', { ...walk, ...changes, updatedAt });
  await flushPromises();
}

describe('the location task', () => {
  it.each<[string, (walker: Walker) => Promise<void>]>([
    ['a pause', ({ session }) => pauseWalk(session)],
    ['the end of a stage', ({ session, walkId }) => endStage(session, walkId, STAGE_ENDING)],
    ['a discarded stage', ({ session, walkId }) => discardStage(session, walkId)],
    ['the end of the walk', ({ session, walkId }) => finishWalk(session, walkId)],
    [
      'deletion of the walk',
      ({ session, walkId }) => session.records.walks.deleteRecords([walkId]),
    ],
    ['a pause on another phone', (walker) => editOnOtherPhone(walker, { status: 'paused' })],
    ['sign-out', ({ session }) => signOut(session)],
  ])('stops after %s', async (_name, runAction) => {
    const walker = await startWalker(0.2);
    expect(walker.isTracking()).toBe(true);
    await runAction(walker);
    await flushPromises();
    expect(walker.isTracking()).toBe(false);
  });

  it('restarts at launch while a stage is recording', async () => {
    const walker = await startWalker();
    await walker.relaunchApp();
    expect(walker.isTracking()).toBe(true);
  });

  it('waits for the foreground after a background launch', async () => {
    const walker = await startWalker();
    walker.services.device.setForeground(false);
    await walker.relaunchApp();
    expect(walker.isTracking()).toBe(false);
    walker.services.device.setForeground(true);
    await flushPromises();
    expect(walker.isTracking()).toBe(true);
  });

  it('shows its notification in the chosen language', async () => {
    const { services, session } = await startWalker();
    await changeLanguage(session.runtime, 'es');
    await flushPromises();
    expect(services.location.store.getState().notification?.title).toBe('Grabando tu etapa');
  });

  it('notices that location was switched off while the app stayed in the foreground', async () => {
    const { services, session } = await startWalker();
    services.location.setAccess('servicesOff');
    await jest.advanceTimersByTimeAsync(15_000);
    expect(getLocationAccessStore(session.runtime).getState().access).toBe('servicesOff');
  });
});

describe('changes on another phone', () => {
  it('keeps a pause that happened while this phone was in the background', async () => {
    const walker = await startWalker(1);
    walker.services.device.setForeground(false);
    await editOnOtherPhone(walker, { status: 'paused' });
    await walker.walkDistance(1);
    expect(walker.services.recordBackend.listRecords('walks')).toMatchObject([
      { status: 'paused' },
    ]);
  });

  it('logs the open stage of a walk that was finished', async () => {
    const walker = await startWalker(1);
    await editOnOtherPhone(walker, { status: 'finished', openStage: null });
    expect(walker.listStageLogs()[0]?.km).toBeCloseTo(1, 1);
  });

  it('drops the open stage of a walk that was deleted', async () => {
    const { services, session, walkId, getStage } = await startWalker(1);
    await services.recordBackend.deleteRecord('walks', walkId, session.userId);
    await flushPromises();
    expect(getStage()).toBeNull();
  });

  it("leaves the other phone's open stage on the walk when this one ends", async () => {
    const walker = await startWalker(1);
    const openStage = { id: 'other-stage', date: '2027-05-11', km: 4 };
    await editOnOtherPhone(walker, { openStage });
    await endStage(walker.session, walker.walkId, STAGE_ENDING);
    expect(walker.getWalk()?.openStage).toEqual(openStage);
  });
});

it('has the stage, paused, at the sign-in after a sign-out', async () => {
  const walker = await startWalker(2);
  await signOut(walker.session);
  await walker.relaunchApp();
  expect(walker.getWalk()?.status).toBe('paused');
  expect(walker.getStage()?.distanceKm).toBeCloseTo(2, 1);
});

it('prefetches forecasts when the signal returns between stages', async () => {
  const { services, session, walkId } = await startWalker(1);
  services.connectivity.setOnline(false);
  await endStage(session, walkId, STAGE_ENDING);
  await flushPromises();
  const requestedStageIds = serveForecasts(services);
  services.connectivity.setOnline(true);
  await flushPromises();
  expect(requestedStageIds).toHaveLength(3);
});
