import { getCatalogRoute } from '../../../../dev/seed/getCatalogRoute';
import { getFrancesRoute, SARRIA_STAGE_ID } from '../../../../test/utils/francesRoute';
import { getCompostelaEligibility } from './compostela';
import {
  getDefaultSection,
  listPopularStarts,
  listWalkEndpoints,
  searchWalkEndpoints,
  splitSectionIntoStages,
} from './walkEndpoints';

const route = getFrancesRoute();

it('lists a stage town once although it is also a village', () => {
  expect(listWalkEndpoints(route).filter(({ name }) => name === 'Sarria')).toHaveLength(1);
});

it('finds a town without its accents or capitals', () => {
  expect(searchWalkEndpoints(listWalkEndpoints(route), ' PORTOMARIN')).toMatchObject([
    { name: 'Portomarín' },
  ]);
});

it.each([
  ['frances', 'Sarria'],
  ['portugues', 'Tui'],
  ['primitivo', 'Lugo'],
])('suggests starting the %s route in %s', (routeId, name) => {
  expect(listPopularStarts(getCatalogRoute(routeId))[1]).toMatchObject({ name });
});

it('shortens the first and last stage of a section between villages', () => {
  const section = {
    start: { name: 'Ferreiros', kmAlong: 665 },
    end: { name: 'Gonzar', kmAlong: 682 },
  };
  const names = splitSectionIntoStages(route, section).map(({ start, end }) => [
    start.name,
    end.name,
  ]);
  expect(names).toEqual([
    ['Ferreiros', 'Portomarín'],
    ['Portomarín', 'Gonzar'],
  ]);
});

it.each([
  [SARRIA_STAGE_ID, 'eligible'],
  ['frances-30', 'tooShort'],
])('rates a walk from stage %s to Santiago as %s', (stageId, expected) => {
  expect(getCompostelaEligibility(getDefaultSection(route, stageId))).toBe(expected);
});
