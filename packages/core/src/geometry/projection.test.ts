import CheapRuler from 'cheap-ruler';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  measureDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from './coordinates';
import { projectOntoLine } from './projection';
import { getCoordinates, getPointAtKm, type RouteLine } from './routeLine';

const ORIGIN_LAT = 43;

function createPosition(eastM: number, northM: number): Coordinates {
  const lon = eastM / (METERS_PER_DEGREE * Math.cos(ORIGIN_LAT * RADIANS_PER_DEGREE));
  return [lon, ORIGIN_LAT + northM / METERS_PER_DEGREE];
}

function createLine(steps: { eastM?: number; northM?: number }[]): RouteLine {
  const line: RouteLine = [[...createPosition(0, 0), 0, null]];
  const total = { eastM: 0, northM: 0, km: 0 };
  for (const { eastM = 0, northM = 0 } of steps) {
    total.eastM += eastM;
    total.northM += northM;
    total.km += Math.hypot(eastM, northM) / 1000;
    line.push([...createPosition(total.eastM, total.northM), total.km, null]);
  }
  return line;
}

function createOffsetArbitrary(maxM: number) {
  const meters = fc.integer({ min: -maxM, max: maxM });
  return fc.record({ eastM: meters, northM: meters });
}

const lineArbitrary = fc
  .array(createOffsetArbitrary(200), { minLength: 1, maxLength: 400, size: 'max' })
  .map(createLine);

describe('projectOntoLine', () => {
  it.each([300, 5000, 1_000_000])('agrees with a linear scan up to %d m away', (maxM) => {
    fc.assert(
      fc.property(lineArbitrary, createOffsetArbitrary(maxM), (line, { eastM, northM }) => {
        const position = createPosition(eastM, northM);
        const ruler = new CheapRuler(position[1], 'meters');
        const { point } = ruler.pointOnLine(line.map(getCoordinates), position);
        const expectedM = ruler.distance(position, point);

        const actualM = ruler.distance(position, projectOntoLine(line, position).coordinates);

        // The ruler's ellipsoid differs from the sphere by up to 0.4%.
        expect(actualM - expectedM).toBeLessThan(Math.min(0.01 + expectedM * 0.004, 10));
      }),
      { seed: 1 },
    );
  });

  it('returns the kmAlong of the returned coordinates', () => {
    fc.assert(
      fc.property(lineArbitrary, createOffsetArbitrary(1000), (line, { eastM, northM }) => {
        const { kmAlong, coordinates } = projectOntoLine(line, createPosition(eastM, northM));
        const expected = getCoordinates(getPointAtKm(line, kmAlong));
        expect(measureDistanceM(coordinates, expected)).toBeLessThan(0.01);
      }),
      { seed: 1 },
    );
  });

  it('never accepts over 25 m more offset because of previousKm', () => {
    fc.assert(
      fc.property(lineArbitrary, createOffsetArbitrary(500), fc.nat(60), (line, offset, km) => {
        const position = createPosition(offset.eastM, offset.northM);
        const nearestM = projectOntoLine(line, position).offsetM;
        expect(projectOntoLine(line, position, km).offsetM).toBeLessThan(nearestM + 25.1);
      }),
      { seed: 1 },
    );
  });

  it('clamps a position beyond the end to the last point', () => {
    const projection = projectOntoLine(createLine([{ eastM: 1000 }]), createPosition(1300, 0));
    expect(projection.kmAlong).toBe(1);
    expect(projection.offsetM).toBeCloseTo(300, 0);
  });

  it('is not pulled towards previousKm along a single pass', () => {
    const line = createLine(range(100).map(() => ({ eastM: 10 })));
    expect(projectOntoLine(line, createPosition(505, 40), 0.9).kmAlong).toBeCloseTo(0.505, 4);
  });

  it('keeps the km constant across a gap', () => {
    const line: RouteLine = [
      [...createPosition(0, 0), 0, null],
      [...createPosition(1000, 0), 1, null],
      [...createPosition(3000, 0), 1, null],
      [...createPosition(4000, 0), 2, null],
    ];
    expect(projectOntoLine(line, createPosition(2500, 0)).kmAlong).toBe(1);
  });

  it('rejects a line of one point', () => {
    expect(() => projectOntoLine(createLine([]), createPosition(0, 0))).toThrow('got 1');
  });
});

describe('projectOntoLine where the line doubles back', () => {
  const hairpin = createLine([{ eastM: 1000 }, { northM: 10 }, { eastM: -1000 }]);
  const spur = createLine([{ eastM: 1000 }, { eastM: -1000 }]);

  it('takes the nearer pass without previousKm', () => {
    expect(projectOntoLine(hairpin, createPosition(300, 8)).kmAlong).toBeCloseTo(1.71);
  });

  it('stays on the outward pass although the return pass is nearer', () => {
    expect(projectOntoLine(hairpin, createPosition(300, 8), 0.29).kmAlong).toBeCloseTo(0.3);
  });

  it('stays on the return pass although the outward pass is nearer', () => {
    expect(projectOntoLine(hairpin, createPosition(300, 2), 1.7).kmAlong).toBeCloseTo(1.71);
  });

  it('follows a walker to the end of a spur and back', () => {
    let kmAlong = 0;
    for (const walkedM of range(0, 1900, 13)) {
      const position = createPosition(Math.min(walkedM, 2000 - walkedM), 3);
      kmAlong = projectOntoLine(spur, position, kmAlong).kmAlong;
      expect(kmAlong).toBeCloseTo(walkedM / 1000, 1);
    }
  });
});
