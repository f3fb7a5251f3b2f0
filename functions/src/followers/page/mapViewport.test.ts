import type { Coordinates } from '@vieira/core';
import { range } from 'es-toolkit';
import { SARRIA } from '../../../../dev/landmarks';
import { createMapViewport, MAP_HEIGHT, MAP_WIDTH } from './mapViewport';

const SANTIAGO: Coordinates = [-8.545, 42.881];

it('centres a single point', () => {
  expect(createMapViewport([SARRIA]).projectPoint(SARRIA)).toEqual([MAP_WIDTH / 2, MAP_HEIGHT / 2]);
});

it('draws a point over the tile that contains it', () => {
  const viewport = createMapViewport([SARRIA, SANTIAGO]);
  const [x, y] = viewport.projectPoint(SANTIAGO);
  const tile = viewport
    .listTiles()
    .find(
      ({ origin: [left, top], size }) => x >= left && x < left + size && y >= top && y < top + size,
    );
  expect(tile).toMatchObject({ zoom: 8, column: 121, row: 94 });
});

it('bounds the size of a dense path', () => {
  const line = range(20_000).map((index): Coordinates => [-8 + index / 20_000, 42]);
  expect(createMapViewport(line).createPathData(line).length).toBeLessThan(3000);
});
