import { getCatalogStage } from '../../../../test/utils/guideFixtures';
import { METERS_PER_DEGREE } from '../geometry';
import { CATALOG_ROUTE_IDS } from '../routes';
import { listStageBoxes } from './offlineRegion';
import { countTilePacks, MAX_TILE_PACK_COUNT } from './tiles';

const { route, stage } = getCatalogStage('frances', 1);

it('gives each stage one box', () => {
  expect(listStageBoxes(route, route.stages)).toHaveLength(route.stageCount);
});

it('covers the land beside every point of the line', () => {
  const boxes = listStageBoxes(route, route.stages);
  const margin = 1900 / METERS_PER_DEGREE;
  const uncoveredPoints = route.line.filter(
    ([lon, lat]) =>
      !boxes.some(
        ([west, south, east, north]) =>
          Math.min(lon - west, lat - south, east - lon, north - lat) > margin,
      ),
  );
  expect(uncoveredPoints).toEqual([]);
});

it('splits a stage of 120 km into three boxes', () => {
  expect(listStageBoxes(route, [{ ...stage, endKm: 120 }])).toHaveLength(3);
});

it('fits the whole catalog within the tile pack limit', () => {
  const routes = CATALOG_ROUTE_IDS.map((routeId) => getCatalogStage(routeId, 1).route);
  const boxes = routes.flatMap((catalogRoute) => listStageBoxes(catalogRoute, catalogRoute.stages));
  expect(countTilePacks(boxes)).toBeLessThanOrEqual(MAX_TILE_PACK_COUNT);
});
