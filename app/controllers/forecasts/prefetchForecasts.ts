import type { Route } from '@vieira/core';
import type { Session } from '../session/Session';
import { getForecastCache } from './forecastCache';

const PREFETCHED_STAGE_COUNT = 3;

/** Caches the forecasts of the next three stage ends after `kmAlong`. Never rejects. */
export async function prefetchForecasts(
  { runtime }: Session,
  route: Route,
  kmAlong: number,
): Promise<void> {
  const { refreshForecast } = getForecastCache(runtime);
  const stages = route.stages
    .filter(({ endKm }) => endKm > kmAlong)
    .slice(0, PREFETCHED_STAGE_COUNT);
  await Promise.allSettled(stages.map((stage) => refreshForecast(route, stage)));
}
