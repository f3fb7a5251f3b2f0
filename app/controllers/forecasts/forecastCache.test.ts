import { AppError, HOUR_MS } from '@vieira/core';
import { noop } from 'es-toolkit';
import { createTestServices, type TestServices } from '../../../test/utils/createTestServices';
import { getCatalogStage, serveForecasts } from '../../../test/utils/guideFixtures';
import { startRuntime, startSession } from '../../../test/utils/startRuntime';
import { getForecastCache } from './forecastCache';
import { prefetchForecasts } from './prefetchForecasts';

const { route, stage } = getCatalogStage('frances', 29);
let services: TestServices;
let requestedStageIds: string[];

beforeEach(() => {
  services = createTestServices();
  requestedStageIds = serveForecasts(services);
});

/** Launches the app as a guest, refreshes the forecast of `stage` and returns the cached value. */
async function launchAndRefresh() {
  const { store, refreshForecast } = getForecastCache(await startRuntime(services));
  await refreshForecast(route, stage).catch(noop);
  return store.getState()[stage.id];
}

function failRequests(): void {
  services.functionClient.callFunction = () =>
    Promise.reject(new AppError('unavailable', 'HTTP 503'));
}

it('makes one request for concurrent refreshes', async () => {
  const { refreshForecast } = getForecastCache(await startRuntime(services));
  await Promise.all([refreshForecast(route, stage), refreshForecast(route, stage)]);
  expect(requestedStageIds).toHaveLength(1);
});

it('does not request a fresh forecast again', async () => {
  await launchAndRefresh();
  await launchAndRefresh();
  expect(requestedStageIds).toHaveLength(1);
});

it('requests a stale forecast again', async () => {
  await launchAndRefresh();
  services.clock.advanceTime(2 * HOUR_MS);
  await launchAndRefresh();
  expect(requestedStageIds).toHaveLength(2);
});

it('restores the forecast after an offline restart', async () => {
  const forecast = await launchAndRefresh();
  services.connectivity.setOnline(false);
  services.clock.advanceTime(23 * HOUR_MS);
  expect(await launchAndRefresh()).toEqual({ ...forecast, cellId: stage.id });
});

it('keeps the cached forecast when the request fails', async () => {
  await launchAndRefresh();
  services.clock.advanceTime(2 * HOUR_MS);
  failRequests();
  expect(await launchAndRefresh()).toBeDefined();
});

it('removes an expired forecast from storage', async () => {
  await launchAndRefresh();
  services.connectivity.setOnline(false);
  services.clock.advanceTime(25 * HOUR_MS);
  await launchAndRefresh();
  expect(await services.storage.getAllKeys()).not.toContainEqual(expect.stringContaining(stage.id));
});

describe('prefetchForecasts', () => {
  it('requests the next three stage ends', async () => {
    await prefetchForecasts(await startSession(services), route, stage.startKm);
    expect(requestedStageIds).toEqual(['frances-29', 'frances-30', 'frances-31']);
  });

  it('resolves when the requests fail', async () => {
    const session = await startSession(services);
    failRequests();
    await expect(prefetchForecasts(session, route, 0)).resolves.toBeUndefined();
  });
});
