import { getBounds, measureDistanceM, type Coordinates } from './coordinates';

describe('measureDistanceM', () => {
  it.each<[string, Coordinates, Coordinates, number]>([
    ['a degree of latitude', [-8, 42], [-8, 43], 111_195],
    ['a degree of longitude at 60° north', [0, 60], [1, 60], 55_597],
    ['across the antimeridian', [179.5, 0], [-179.5, 0], 111_195],
    ['between antipodes', [0, 40], [180, -40], 20_015_114.4],
  ])('measures %s', (_name, from, to, expectedM) => {
    expect(measureDistanceM(from, to)).toBeCloseTo(expectedM, 0);
  });
});

describe('getBounds', () => {
  it('returns west, south, east and north', () => {
    const pamplona: Coordinates = [-1.64, 42.82];
    const burgos: Coordinates = [-3.7, 42.34];
    const santiago: Coordinates = [-8.54, 42.88];
    expect(getBounds([pamplona, burgos, santiago])).toEqual([-8.54, 42.34, -1.64, 42.88]);
  });
});
