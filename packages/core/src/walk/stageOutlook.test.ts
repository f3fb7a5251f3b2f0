import { createRouteWithHostels, getFrancesRoute } from '../../../../test/utils/francesRoute';
import { HOUR_MS, MINUTE_MS } from '../common';
import { estimateRemainingMs, findDayDestination, listReachableHostels } from './stageOutlook';

describe('findDayDestination', () => {
  const walk = { endName: 'Melide', endKm: 713.5 };

  it.each([
    ['on the way', 652, 660, 'Portomarín'],
    ["while crossing the stage's last town", 652, 674.6, 'Portomarín'],
    ["after walking past the guide's stage end", 652, 677, 'Palas de Rei'],
    ['after a night just short of the stage end', 673.8, 673.8, 'Palas de Rei'],
    ['when the walk ends within the stage', 699.1, 700, 'Melide'],
  ])('%s', (_name, startKm, kmAlong, expectedName) => {
    expect(findDayDestination(getFrancesRoute(), walk, { startKm, kmAlong }).name).toBe(
      expectedName,
    );
  });
});

describe('estimateRemainingMs', () => {
  it.each([
    ['a typical pace in the first kilometre', 0.2, HOUR_MS, 150],
    ["the day's pace", 5, HOUR_MS, 120],
    ['a bounded pace after a long lunch', 2, 3 * HOUR_MS, 250],
  ])('uses %s', (_name, distanceKm, durationMs, expectedMinutes) => {
    expect(estimateRemainingMs(10, { distanceKm, durationMs })).toBe(expectedMinutes * MINUTE_MS);
  });
});

describe('listReachableHostels', () => {
  it('lists hostels just behind and across the next stage boundary', () => {
    const route = createRouteWithHostels([660, 671, 673, 682].map((kmAlong) => ({ kmAlong })));
    expect(listReachableHostels(route, 672, '2027-03-01').map(({ kmAlong }) => kmAlong)).toEqual([
      671, 673, 682,
    ]);
  });

  it('leaves out a hostel that is closed', () => {
    const route = createRouteWithHostels([{ kmAlong: 673, openFrom: '05-01', openTo: '10-31' }]);
    expect(listReachableHostels(route, 672, '2027-03-01')).toEqual([]);
  });
});
