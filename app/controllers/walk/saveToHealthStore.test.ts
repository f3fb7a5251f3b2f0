import { decodeTrack, SECOND_MS } from '@vieira/core';
import { flushPromises } from '../../../test/utils/flushPromises';
import { startWalker, type Walker } from '../../../test/utils/startWalker';
import { STAGE_ENDING } from '../../../test/utils/walkFixtures';
import { saveToHealthStore } from './saveToHealthStore';
import { endStage } from './walkLifecycle';

async function endAndGetStageLog({ session, walkId, listStageLogs }: Walker) {
  await endStage(session, walkId, STAGE_ENDING);
  await flushPromises();
  const [stageLog] = listStageLogs();
  if (!stageLog) throw new Error(`Walk ${walkId} has no stage log`);
  return stageLog;
}

it('writes an ended stage as a hike with its distance and route', async () => {
  const walker = await startWalker(1);
  const { id, km, track } = await endAndGetStageLog(walker);
  expect(walker.services.healthStore.listHikes()).toMatchObject([
    {
      id,
      title: 'Sarria to Ferreiros',
      distanceM: Math.round(km * 1000),
      points: decodeTrack(track),
    },
  ]);
});

it.each(['denied', 'partial', 'unavailable'] as const)(
  'leaves healthSaved false when access is %s',
  async (access) => {
    const walker = await startWalker(0.2);
    walker.services.healthStore.setAccess(access);
    expect((await endAndGetStageLog(walker)).healthSaved).toBe(false);
  },
);

it('stores one hike when a half-written attempt is retried', async () => {
  const walker = await startWalker(0.2);
  const { clock, healthStore } = walker.services;
  const { saveHike } = healthStore;
  jest.spyOn(healthStore, 'saveHike').mockImplementationOnce(async (hike) => {
    await saveHike({ ...hike, points: [] });
    throw new Error('The route was not written');
  });
  const { id, track } = await endAndGetStageLog(walker);
  clock.advanceTime(SECOND_MS);
  await saveToHealthStore(walker.session, id);
  expect(healthStore.listHikes()).toMatchObject([{ points: decodeTrack(track) }]);
});
