import { range } from 'es-toolkit';
import { buildDemoWalk } from '../../../../dev/seed/buildDemoWalk';
import type { Walk } from '../walk';
import { countCompostelaStamps } from '../walk/compostela';
import { buildPassportPages, findStampPlace, listStampDates } from './passport';
import type { Stamp } from './stamp';

const TODAY = '2027-05-11';

function createStamp(date: string, createdAt = 0): Stamp {
  const ids = { id: `${date}-${createdAt}`, ownerId: 'anna', walkId: 'walk' };
  return { ...ids, updatedAt: 0, photoUrl: null, place: 'Sarria', date, createdAt };
}

describe('countCompostelaStamps', () => {
  function countStamps(routeId: string, remainingKm: number, changes: Partial<Walk> = {}) {
    const { walk, route } = buildDemoWalk({ ownerId: 'anna', routeId });
    return countCompostelaStamps({
      walk: { ...walk, ...changes },
      route,
      kmAlong: route.totalKm - remainingKm,
      stamps: [createStamp('2027-05-10'), createStamp(TODAY)],
      today: TODAY,
    });
  }

  it("counts only today's stamps within 100 km of Santiago", () => {
    expect(countStamps('frances', 99.9)).toBe(1);
  });

  it('does not apply before the last 100 km', () => {
    expect(countStamps('frances', 100.1)).toBeNull();
  });

  it.each(['finisterre', 'le-puy', 'aragones'])('does not apply at the end of %s', (routeId) => {
    expect(countStamps(routeId, 10)).toBeNull();
  });

  it('still applies on the day of arrival', () => {
    expect(countStamps('frances', 0, { status: 'finished', finishDate: TODAY })).toBe(1);
  });

  it('does not apply after the day of arrival', () => {
    expect(countStamps('frances', 0, { status: 'finished', finishDate: '2027-05-10' })).toBeNull();
  });
});

describe('listStampDates', () => {
  const walk = { ...buildDemoWalk({ ownerId: 'anna' }).walk, startDate: TODAY };

  it('runs from today back to three days before the start', () => {
    const expected = [TODAY, '2027-05-10', '2027-05-09', '2027-05-08'];
    expect(listStampDates(walk, TODAY, TODAY)).toEqual(expected);
  });

  it('ends three days after a finished walk', () => {
    const [lastDate] = listStampDates({ ...walk, finishDate: TODAY }, '2028-01-01', TODAY);
    expect(lastDate).toBe('2027-05-14');
  });

  it("includes the stamp's own date when that lies outside the walk", () => {
    expect(listStampDates(walk, TODAY, '2027-04-30')).toContain('2027-04-30');
  });
});

describe('buildPassportPages', () => {
  it.each([
    [0, [0]],
    [4, [4, 0]],
    [5, [4, 1]],
  ])('leaves a free slot after %i stamps', (stampCount, expectedSizes) => {
    const pages = buildPassportPages(range(stampCount).map((index) => createStamp(TODAY, index)));
    expect(pages.map((page) => page.length)).toEqual(expectedSizes);
  });

  it('orders a stamp that was added late by its date', () => {
    const [todayStamp, lateStamp] = [createStamp(TODAY, 1), createStamp('2027-05-10', 2)];
    expect(buildPassportPages([todayStamp, lateStamp])).toEqual([[lateStamp, todayStamp]]);
  });
});

it('suggests a stage boundary as the place on a route without villages', () => {
  const { route, walk } = buildDemoWalk({ ownerId: 'anna' });
  expect(findStampPlace({ ...route, villages: [] }, walk.startKm + 3)).toBe('Sarria');
});
