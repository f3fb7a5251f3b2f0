import { encode } from '@mapbox/polyline';
import {
  FETCHED_FORECAST_DAY_COUNT,
  getForecastCallable,
  getForecastCell,
  type CustomRoute,
  type Route,
  type Stage,
} from '@vieira/core';
import { randomUUID } from 'node:crypto';
import { createFakeForecastProvider } from '../../dev/functions/createFakeForecastProvider';
import { getCatalogRoute } from '../../dev/seed/getCatalogRoute';
import type { TestServices } from './createTestServices';

export function getCatalogStage(
  routeId: string,
  stageOrder: number,
): { route: Route; stage: Stage } {
  const route = getCatalogRoute(routeId);
  const stage = route.stages[stageOrder - 1];
  if (!stage) throw new Error(`The catalog has no stage ${routeId}-${stageOrder}`);
  return { route, stage };
}

/** Returns a custom route of one stage, without elevation data. */
export function createDrawnRoute(ownerId: string): CustomRoute {
  const line = encode([
    [42.756, -7.24],
    [42.731, -7.326],
  ]);
  return {
    id: randomUUID(),
    ownerId,
    name: 'Samos detour',
    startName: 'Triacastela',
    stages: [{ endName: 'Samos', line }],
    isArchived: false,
    createdAt: 1,
    updatedAt: 1,
  };
}

/** Answers `getForecast` with generated weather. Returns a live list of the requested stage ids. */
export function serveForecasts({ clock, functionClient }: TestServices): string[] {
  const provider = createFakeForecastProvider({ clock });
  const requestedStageIds: string[] = [];
  functionClient.setHandler(getForecastCallable, async ({ routeId, stageOrder }) => {
    const { route, stage } = getCatalogStage(routeId, stageOrder);
    const cell = getForecastCell(route, stage);
    requestedStageIds.push(stage.id);
    const days = await provider.fetchDays(cell.coordinates, FETCHED_FORECAST_DAY_COUNT);
    return { cellId: cell.id, days, fetchedAt: clock.getTime() };
  });
  return requestedStageIds;
}
