import {
  FETCHED_FORECAST_DAY_COUNT,
  FORECAST_REFRESH_INTERVAL_MS,
  forecastSchema,
  MAX_FORECAST_AGE_MS,
  MINUTE_MS,
  SECOND_MS,
  type Forecast,
  type ForecastCell,
} from '@vieira/core';
import { Timestamp, type DocumentReference, type DocumentSnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import type { FunctionServices } from '../FunctionServices';

/** Longer than the provider's timeout. It expires if the instance that holds it dies. */
const LEASE_DURATION_MS = 10 * SECOND_MS;
const LEASE_POLL_INTERVAL_MS = 200;
const FAILURE_BACKOFF_MS = MINUTE_MS;

const cacheEntrySchema = z.object({
  forecast: forecastSchema.nullable().catch(null),
  /** No instance calls the provider before this time. */
  nextRefreshAt: z.number().default(0),
  /** True while an instance holds the lease, which expires at `nextRefreshAt`. */
  isLeased: z.boolean().default(false),
});

function parseCacheEntry(snapshot: DocumentSnapshot) {
  return cacheEntrySchema.parse(snapshot.data() ?? {});
}

function acquireLease(
  { firestore, clock }: FunctionServices,
  reference: DocumentReference,
): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const { nextRefreshAt } = parseCacheEntry(await transaction.get(reference));
    const now = clock.getTime();
    if (now < nextRefreshAt) return false;
    const deleteAt = Timestamp.fromMillis(now + MAX_FORECAST_AGE_MS);
    const lease = { isLeased: true, nextRefreshAt: now + LEASE_DURATION_MS, deleteAt };
    transaction.set(reference, lease, { merge: true });
    return true;
  });
}

/** Returns the changes to the cache entry. After a provider failure they omit `forecast`. */
async function fetchEntryChanges(
  { forecastProvider, clock }: FunctionServices,
  cell: ForecastCell,
) {
  try {
    const days = await forecastProvider.fetchDays(cell.coordinates, FETCHED_FORECAST_DAY_COUNT);
    const forecast: Forecast = { cellId: cell.id, days, fetchedAt: clock.getTime() };
    return { forecast, nextRefreshAt: forecast.fetchedAt + FORECAST_REFRESH_INTERVAL_MS };
  } catch (error) {
    warn('Forecast provider request failed', error);
    return { nextRefreshAt: clock.getTime() + FAILURE_BACKOFF_MS };
  }
}

/**
 * Returns the cached forecast of `cell`, refreshing it first if that is due. Of all instances,
 * only the one that acquires the lease calls the provider; the others poll for its result.
 */
export async function loadCachedForecast(
  services: FunctionServices,
  cell: ForecastCell,
): Promise<Forecast | null> {
  const { firestore, clock } = services;
  const reference = firestore.collection('forecasts').doc(cell.id);
  let entry = parseCacheEntry(await reference.get());
  if (clock.getTime() >= entry.nextRefreshAt) {
    if (await acquireLease(services, reference)) {
      await reference.update({ ...(await fetchEntryChanges(services, cell)), isLeased: false });
    }
    entry = parseCacheEntry(await reference.get());
  }
  while (entry.isLeased && clock.getTime() < entry.nextRefreshAt) {
    await sleep(LEASE_POLL_INTERVAL_MS);
    entry = parseCacheEntry(await reference.get());
  }
  return entry.forecast;
}
