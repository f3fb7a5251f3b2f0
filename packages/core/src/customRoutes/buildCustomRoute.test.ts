import {
  createGpxFile,
  createGpxPoint,
  createSavedRoute,
} from '../../../../test/utils/customRouteFixtures';
import { sliceLine } from '../geometry';
import { buildCustomRoute } from './buildCustomRoute';
import { importGpx } from './importGpx';

const file = createGpxFile([
  [createGpxPoint(0, 0, 100), createGpxPoint(2, 0, 300)],
  [createGpxPoint(2), createGpxPoint(5)],
]);
const route = buildCustomRoute(createSavedRoute(importGpx(file)));

it('lists the stage ends as villages', () => {
  expect(route.villages).toMatchObject(
    route.stages.map(({ endName, endKm }) => ({ name: endName, kmAlong: endKm })),
  );
});

it('ends the line at the total distance', () => {
  expect(route.line.at(-1)?.[2]).toBe(route.totalKm);
});

it('keeps the elevation of each stage apart at a shared boundary', () => {
  const elevationsM = route.stages.map(({ startKm, endKm }) =>
    sliceLine(route.line, startKm, endKm).map((point) => point[3]),
  );
  expect(elevationsM).toEqual([
    [100, 300],
    [null, null],
  ]);
});
