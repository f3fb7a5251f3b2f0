import { range } from 'es-toolkit';
import {
  createGpxFile,
  createGpxPoint,
  createSavedRoute,
  generateRecording,
} from '../../../../test/utils/customRouteFixtures';
import { MAX_LOCATION_NAME_LENGTH } from '../common/text';
import { projectOntoLine } from '../geometry';
import { buildCustomRoute } from './buildCustomRoute';
import { MAX_CUSTOM_STAGE_COUNT } from './customRoute';
import type { GpxPoint } from './gpx';
import { importGpx, MAX_IMPORTED_POINT_COUNT } from './importGpx';
import { getPathPoint, measurePoints } from './pathPoints';

const ONE_KM = [createGpxPoint(0), createGpxPoint(1)];
const MAX_STORED_BYTES = 600_000;

function importRoute(segments: GpxPoint[][]) {
  return buildCustomRoute(createSavedRoute(importGpx(createGpxFile(segments))));
}

/** Imports a straight track with one point every 100 m. */
function importProfile(elevationsM: (number | null)[]) {
  return importRoute([elevationsM.map((value, index) => createGpxPoint(index / 10, 0, value))]);
}

describe('stages', () => {
  it('creates one stage per segment', () => {
    const route = importRoute([ONE_KM, [createGpxPoint(1), createGpxPoint(3)]]);
    expect(route.stages.map(({ km }) => km)).toEqual([expect.closeTo(1), expect.closeTo(2)]);
  });

  it('adds no distance for a gap between segments', () => {
    expect(importRoute([ONE_KM, [createGpxPoint(9), createGpxPoint(10)]]).totalKm).toBeCloseTo(2);
  });

  it('creates no stage for a single point', () => {
    expect(importRoute([[createGpxPoint(5)], ONE_KM]).stageCount).toBe(1);
  });

  it('refuses more segments than a route can have stages', () => {
    const segments = range(MAX_CUSTOM_STAGE_COUNT + 1).map(() => ONE_KM);
    expect(() => importGpx(createGpxFile(segments))).toThrow(`${segments.length} segments`);
  });

  it('truncates a name that could not be saved', () => {
    const draft = importGpx(createGpxFile([ONE_KM], '🥾'.repeat(500)));
    expect(draft.name).toBe('🥾'.repeat(MAX_LOCATION_NAME_LENGTH));
  });
});

describe('elevation', () => {
  it('sums ascent and descent', () => {
    expect(importProfile([100, 150, 130, 140]).stages).toMatchObject([
      { ascentM: 60, descentM: 20 },
    ]);
  });

  it('ignores noise of up to 3 m', () => {
    expect(importProfile([100, 103, 100, 103]).stages).toMatchObject([{ ascentM: 0, descentM: 0 }]);
  });

  it('counts a slope that rises in small steps', () => {
    expect(importProfile(range(100, 141)).stages).toMatchObject([{ ascentM: 40 }]);
  });

  it('keeps a summit on a straight line', () => {
    const { line } = importProfile([100, 110, 120, 110, 100]);
    expect(line.map((point) => point[3])).toEqual([100, 120, 100]);
  });

  it('interpolates a short dropout', () => {
    const points = [createGpxPoint(0, 0, 100), createGpxPoint(0.1), createGpxPoint(0.1, 0.1, 120)];
    expect(importRoute([points]).line.map((point) => point[3])).toEqual([100, 110, 120]);
  });

  it('extends the first known elevation to the start', () => {
    expect(importProfile([null, 100, 150]).line[0]?.[3]).toBe(100);
  });

  it.each([
    ['absent', [null, null, null]],
    ['zero on every point', [0, 0, 0]],
    ['missing on most of the line', [100, 150, ...range(10).map(() => null)]],
  ])('is null when it is %s', (_, elevationsM) => {
    const route = importProfile(elevationsM);
    expect(route.stages).toMatchObject([{ ascentM: null, descentM: null }]);
    expect(route.line.every((point) => point[3] === null)).toBe(true);
  });
});

describe('a recording of 3 MB', () => {
  const recording = generateRecording(30_000);
  const draft = importGpx(createGpxFile([recording]));
  const savedRoute = createSavedRoute(draft);
  const route = buildCustomRoute(savedRoute);
  const expected = getPathPoint(measurePoints(recording), -1);

  it('fits one storage record', () => {
    expect(JSON.stringify(draft).length).toBeLessThan(MAX_STORED_BYTES);
    expect(JSON.stringify(savedRoute).length).toBeLessThan(MAX_STORED_BYTES);
  });

  it('keeps the distance of the full recording', () => {
    expect(route.totalKm).toBeCloseTo(expected.distanceM / 1000, 2);
  });

  it('keeps the ascent of the full recording', () => {
    expect((route.stages[0]?.ascentM ?? 0) / expected.ascentM).toBeCloseTo(1, 2);
  });

  it('stays within 15 m of the recording', () => {
    const offsetsM = recording
      .filter((_, index) => index % 101 === 0)
      .map(({ lon, lat }) => projectOntoLine(route.line, [lon, lat]).offsetM);
    expect(Math.max(...offsetsM)).toBeLessThan(15);
  });
});

it('bounds the point count of a track that has no redundant points', () => {
  const zigzag = range(20_000).map((index) =>
    createGpxPoint(index / 10, (index % 2) * (index % 997), index % 8000),
  );
  expect(importRoute([zigzag]).line.length).toBeLessThanOrEqual(MAX_IMPORTED_POINT_COUNT);
});
