import {
  AppError,
  createRefusal,
  DAY_MS,
  getForecastCallable,
  getForecastCell,
  type Route,
} from '@vieira/core';
import { consumeRateLimit } from '../common/consumeRateLimit';
import { createPublicCallable } from '../common/createCallable';
import { fetchWalkRoute } from '../common/documents';
import type { FunctionServices } from '../FunctionServices';
import { loadCachedForecast } from './forecastCache';

/** A custom route can be drawn anywhere, so the cache alone does not bound its provider calls. */
const CUSTOM_ROUTE_RATE_LIMIT = { maxCount: 200, windowMs: DAY_MS };

async function fetchOwnRoute(
  services: FunctionServices,
  routeId: string,
  userId: string,
): Promise<Route | null> {
  await services.firestore.runTransaction((transaction) =>
    consumeRateLimit(services, transaction, {
      key: `forecast/${userId}`,
      ...CUSTOM_ROUTE_RATE_LIMIT,
    }),
  );
  return fetchWalkRoute(services, { routeId, ownerId: userId });
}

export function createForecastFunctions(services: FunctionServices) {
  return {
    getForecast: createPublicCallable(getForecastCallable, async (request, { auth }) => {
      const { routeId, stageOrder } = request;
      const route =
        services.catalog.getRoute(routeId) ??
        (auth && (await fetchOwnRoute(services, routeId, auth.uid)));
      const stage = route?.stages.find(({ order }) => order === stageOrder);
      if (!route || !stage) {
        throw createRefusal('unknownStage', `No stage ${stageOrder} on routeId "${routeId}"`);
      }
      const forecast = await loadCachedForecast(services, getForecastCell(route, stage));
      if (!forecast) throw new AppError('unavailable', `No forecast for stage "${stage.id}"`);
      return forecast;
    }),
  };
}
