import { createRouteWithHostels } from '../../../../test/utils/francesRoute';
import { isAtDestination, listOvernightStops, selectEndName } from './stageEnd';

const route = {
  ...createRouteWithHostels([
    { name: 'Distant', kmAlong: 665 },
    { name: 'Casa Banderas', villageName: 'Vilachá', kmAlong: 672 },
    { name: 'Closed', kmAlong: 674, openFrom: '05-01', openTo: '10-31' },
    { name: 'Ferramenteiro', villageName: 'Barreiro', kmAlong: 674.1 },
  ]),
  villages: [],
};
const stops = listOvernightStops(route, 674, '2027-03-01');

it('offers the nearby town, then the hostels that are not closed, nearest first', () => {
  expect(stops.map(({ name }) => name)).toEqual(['Portomarín', 'Ferramenteiro', 'Casa Banderas']);
});

describe('selectEndName', () => {
  it("is the chosen hostel's village", () => {
    expect(selectEndName(stops, 'Casa Banderas')).toBe('Vilachá');
  });

  it('is the town for a hostel on its edge', () => {
    expect(selectEndName(stops, 'Ferramenteiro')).toBe('Portomarín');
  });

  it('is the nearest village for free text', () => {
    expect(selectEndName(stops, 'My tent')).toBe('Portomarín');
  });

  it('is the free text where no village is near', () => {
    expect(selectEndName([], 'My tent')).toBe('My tent');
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
