import { createRouteWithHostels } from '../../../../test/utils/francesRoute';
import {
  isAtDestination,
  listOvernightStops,
  locateStageEnd,
  suggestOvernightStops,
} from './stageEnd';

const route = {
  ...createRouteWithHostels([
    { name: 'Distant', kmAlong: 665 },
    { name: 'Casa Banderas', villageName: 'Vilachá', kmAlong: 672 },
    { name: 'Closed', kmAlong: 674, openFrom: '05-01', openTo: '10-31' },
    { name: 'Ferramenteiro', villageName: 'Barreiro', kmAlong: 674.1 },
  ]),
  villages: [],
};
const day = { route, walk: { startKm: 652, endKm: 766 }, kmAlong: 674, date: '2027-03-01' };

it('offers the nearby town, then the hostels that are not closed, nearest first', () => {
  expect(listOvernightStops(day).map(({ name }) => name)).toEqual([
    'Portomarín',
    'Ferramenteiro',
    'Casa Banderas',
  ]);
});

it('suggests a distant town for part of its name', () => {
  expect(suggestOvernightStops(day, 'palas')).toMatchObject([{ name: 'Palas de Rei' }]);
});

describe('locateStageEnd', () => {
  it.each([
    ["the chosen hostel's village", 674, 'Casa Banderas', 'Vilachá'],
    ['the town for a hostel on its edge', 674, 'Ferramenteiro', 'Portomarín'],
    ['the town of a distant hostel', 660, 'Ferramenteiro', 'Portomarín'],
    ['the nearest village for free text', 674, 'My tent', 'Portomarín'],
    ['the free text where no village is near', 660, 'My tent', 'My tent'],
  ])('names %s', (_name, kmAlong, overnightPlace, expectedName) => {
    expect(locateStageEnd({ ...day, kmAlong }, overnightPlace).name).toBe(expectedName);
  });

  it.each([
    ['a distant town, typed without its accent', 660, 'portomarin', 674],
    ['the destination, just after the last fix', 764, 'Santiago de Compostela', 766],
    ['the last fix for a nearby town', 673, 'Portomarín', 673],
    ["the last fix for a town beyond a day's walk", 660, 'Burgos', 660],
    ['the destination for a walker who went back to sleep', 766, 'Arzúa', 766],
  ])('ends at %s', (_name, kmAlong, overnightPlace, expectedKm) => {
    expect(locateStageEnd({ ...day, kmAlong }, overnightPlace).kmAlong).toBeCloseTo(expectedKm, 0);
  });
});

describe('isAtDestination', () => {
  it.each([
    [100, 99.4, false],
    [100, 99.6, true],
    [100, 103, true],
    [0.4, 0, false],
  ])('for a walk of %d km at km %d is %s', (endKm, kmAlong, expected) => {
    expect(isAtDestination({ startKm: 0, endKm }, kmAlong)).toBe(expected);
  });
});
