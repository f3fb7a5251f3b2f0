import { range } from 'es-toolkit';
import type { Coordinates } from '../geometry';
import { downsampleSegments, projectSketch } from './trackSketch';

const BOX = { width: 200, height: 100, margin: 10 };
const SOUTH: Coordinates = [-8, 42];
const NORTH: Coordinates = [-8, 43];

it('draws a northward line from the bottom margin to the top margin', () => {
  const [points] = projectSketch([[SOUTH, NORTH]], BOX);
  expect(points?.map(([, y]) => y)).toEqual([90, 10]);
});

it('centres a track without extent', () => {
  expect(projectSketch([[SOUTH]], BOX)).toEqual([[[100, 50]]]);
});

it('keeps both ends of a downsampled segment', () => {
  const segment = range(10).map((lon): Coordinates => [lon, 0]);
  expect(downsampleSegments([segment], 2)[0]?.map(([lon]) => lon)).toEqual([0, 5, 9]);
});
