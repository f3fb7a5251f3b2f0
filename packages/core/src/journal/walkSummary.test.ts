import { createStageLog, createWalk, getDateOfDay } from '../../../../test/utils/journalFixtures';
import { sortWalks, summarizeWalk } from './walkSummary';

const TODAY = getDateOfDay(30);
const finishedWalk = createWalk({ status: 'finished', finishDate: getDateOfDay(20) });

it('adds the open stage to the logged distance', () => {
  const walk = createWalk({ openStage: { id: 'open', date: TODAY, km: 4 } });
  expect(summarizeWalk(walk, [createStageLog(1, { km: 20 })], TODAY).km).toBe(24);
});

it('counts the days of an active walk up to today', () => {
  expect(summarizeWalk(createWalk(), [], TODAY).dayCount).toBe(30);
});

it('counts the days of a finished walk up to its last stage, rest days included', () => {
  const stageLogs = [createStageLog(3), createStageLog(1)];
  expect(summarizeWalk(finishedWalk, stageLogs, TODAY).dayCount).toBe(3);
});

it('stops counting days while a walk is paused', () => {
  expect(summarizeWalk(createWalk({ status: 'paused' }), [createStageLog(5)], TODAY).dayCount).toBe(
    5,
  );
});

it('reports the destination for a stage that ended 300 m from it', () => {
  const stageLogs = [createStageLog(1, { endKm: finishedWalk.endKm - 0.3 })];
  expect(summarizeWalk(finishedWalk, stageLogs, TODAY)).toMatchObject({
    outcome: 'reached',
    reachedName: finishedWalk.endName,
  });
});

it('reports the last stop of a walk that ended short of its destination', () => {
  expect(summarizeWalk(finishedWalk, [createStageLog(1)], TODAY)).toMatchObject({
    outcome: 'partial',
    reachedName: 'Portomarín',
  });
});

it('reports no arrival without a stage', () => {
  expect(summarizeWalk(finishedWalk, [], TODAY).outcome).toBe('unrecorded');
});

it('sorts the active walk first and finished walks newest first', () => {
  const walks = [
    createWalk({ id: 'older', status: 'finished', startedAt: 2 }),
    createWalk({ id: 'newer', status: 'finished', startedAt: 3 }),
    createWalk({ id: 'active', startedAt: 1 }),
  ];
  expect(sortWalks(walks).map(({ id }) => id)).toEqual(['active', 'newer', 'older']);
});
