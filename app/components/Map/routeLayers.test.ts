import type { Route } from '@vieira/core';
import { getCatalogStage } from '../../../test/utils/guideFixtures';
import type { MapLine } from '../../services/map/MapView';
import { buildProgressLines, buildSectionLines } from './routeLayers';

/** A ferry at km 10 crosses from longitude 1 to 2. */
const route: Route = {
  ...getCatalogStage('norte', 1).route,
  line: [
    [0, 0, 0, null],
    [1, 0, 10, null],
    [2, 0, 10, null],
    [3, 0, 20, null],
  ],
};
const section = { startKm: 0, endKm: 20 };

function describeLine({ style, coordinates }: MapLine): string {
  return `${style} ${coordinates.map(([lon]) => lon).join(' to ')}`;
}

it('draws no line across a gap', () => {
  expect(buildSectionLines(route, section).map(describeLine)).toEqual([
    'walked 0 to 1',
    'walked 2 to 3',
  ]);
});

it('splits the line at the position of the walker', () => {
  expect(buildProgressLines(route, section, 5).map(describeLine)).toEqual([
    'remaining 0.5 to 1',
    'remaining 2 to 3',
    'walked 0 to 0.5',
  ]);
});

it('draws nothing as walked before the start of the section', () => {
  expect(buildProgressLines(route, { startKm: 15, endKm: 20 }, 5).map(describeLine)).toEqual([
    'remaining 2.5 to 3',
  ]);
});
