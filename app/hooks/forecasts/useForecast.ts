import {
  getForecastCell,
  getLocalDate,
  isForecastExpired,
  isForecastFresh,
  selectUpcomingDays,
  type ForecastDay,
  type Route,
  type Stage,
} from '@vieira/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getForecastCache } from '../../controllers/forecasts/forecastCache';
import { getRecordKey } from '../../controllers/sync/uploadRecord';
import { useNow } from '../useNow';
import { useIsOnline, useRuntime } from '../useRuntime';
import { useSyncStatus } from '../useSyncStatus';

export type ForecastState =
  | { status: 'ready'; days: ForecastDay[]; fetchedAt: number }
  | { status: 'loading' | 'offline' }
  | { status: 'failed'; retry: () => void };

/** Returns the forecast at the end of `stage` and refreshes it whenever it becomes stale. */
export function useForecast(route: Route, stage: Stage): ForecastState {
  const { store, refreshForecast } = getForecastCache(useRuntime());
  const cellId = getForecastCell(route, stage).id;
  const forecast = useStore(store, (forecasts) => forecasts[cellId]);
  const now = useNow();
  const isOnline = useIsOnline();
  // The server knows a custom route only after its upload.
  const syncStatus = useSyncStatus(getRecordKey('routes', route.id));
  const [retryCount, setRetryCount] = useState(0);
  const [settledRequestKey, setSettledRequestKey] = useState('');
  const requestKey = [
    cellId,
    isOnline,
    syncStatus,
    isForecastFresh(forecast, now),
    retryCount,
  ].join();

  useEffect(() => {
    let isCurrent = true;
    const markSettled = () => {
      if (isCurrent) setSettledRequestKey(requestKey);
    };
    refreshForecast(route, stage).then(markSettled, markSettled);
    return () => {
      isCurrent = false;
    };
  }, [refreshForecast, route, stage, requestKey]);

  if (forecast && !isForecastExpired(forecast, now)) {
    const days = selectUpcomingDays(forecast, getLocalDate(now));
    if (days.length > 0) return { status: 'ready', days, fetchedAt: forecast.fetchedAt };
  }
  if (settledRequestKey !== requestKey) return { status: 'loading' };
  if (!isOnline) return { status: 'offline' };
  return { status: 'failed', retry: () => setRetryCount(retryCount + 1) };
}
