import {
  forecastSchema,
  getForecastCallable,
  getForecastCell,
  isForecastExpired,
  isForecastFresh,
  type Forecast,
  type Route,
  type Stage,
} from '@vieira/core';
import { keyBy, noop, once, partition } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Runtime } from '../runtime/Runtime';

const KEY_PREFIX = 'forecasts/';

interface ForecastCache {
  /** Forecasts by cell id. */
  store: StoreApi<Record<string, Forecast>>;
  /** Requests the forecast unless a fresh one is cached. A rejection keeps the cached value. */
  refreshForecast: (route: Route, stage: Stage) => Promise<void>;
}

function createForecastCache({ services, storage, deviceStore }: Runtime): ForecastCache {
  const { clock, functionClient } = services;
  const store = createStore<Record<string, Forecast>>(() => ({}));
  const pendingRequests = new Map<string, Promise<void>>();

  const loadStoredForecasts = once(async () => {
    const [expired, usable] = partition(
      await storage.readValues(KEY_PREFIX, forecastSchema),
      (forecast) => isForecastExpired(forecast, clock.getTime()),
    );
    store.setState(keyBy(usable, ({ cellId }) => cellId));
    await Promise.all(expired.map(({ cellId }) => storage.removeValue(KEY_PREFIX + cellId)));
  });

  async function requestForecast({ routeId, order }: Stage): Promise<void> {
    const forecast = await functionClient.callFunction(getForecastCallable, {
      routeId,
      stageOrder: order,
    });
    store.setState({ [forecast.cellId]: forecast });
    await storage.writeValue(KEY_PREFIX + forecast.cellId, forecast);
  }

  async function refreshForecast(route: Route, stage: Stage): Promise<void> {
    // A storage failure must not prevent the request.
    await loadStoredForecasts().catch(noop);
    const cellId = getForecastCell(route, stage).id;
    if (!deviceStore.getState().isOnline) return;
    if (isForecastFresh(store.getState()[cellId], clock.getTime())) return;
    const request =
      pendingRequests.get(cellId) ??
      requestForecast(stage).finally(() => pendingRequests.delete(cellId));
    pendingRequests.set(cellId, request);
    await request;
  }

  return { store, refreshForecast };
}

/** The cache belongs to the phone, so guests have it too. */
export const getForecastCache = memoizePerOwner(createForecastCache);
