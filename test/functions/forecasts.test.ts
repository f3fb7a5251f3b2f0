import { FORECAST_REFRESH_INTERVAL_MS, MINUTE_MS } from '@vieira/core';
import { delay, noop, range } from 'es-toolkit';
import { createFakeForecastProvider } from '../../dev/functions/createFakeForecastProvider';
import { seedRecords } from '../../dev/seed/seedRecords';
import { createForecastFunctions } from '../../functions/src/forecasts/createForecastFunctions';
import { callFunction, createIsolatedServices } from '../utils/functionsHarness';
import { createDrawnRoute } from '../utils/guideFixtures';

jest.mock('firebase-functions/logger');

const REQUEST = { routeId: 'frances', stageOrder: 29 };
const UNKNOWN_STAGE = { details: { reason: 'unknownStage' } };

function createForecastHarness() {
  const services = createIsolatedServices();
  const fetchDays = jest.spyOn(services.forecastProvider, 'fetchDays');
  /** Each call creates the function anew, so calls share only Firestore, as instances do. */
  const requestForecast = (data: object = REQUEST, userId: string | null = null) =>
    callFunction(createForecastFunctions(services).getForecast, userId, data);
  return { services, fetchDays, requestForecast };
}

it('requests the forecast at the stage end for a guest', async () => {
  const { fetchDays, requestForecast } = createForecastHarness();
  await requestForecast();
  expect(fetchDays).toHaveBeenCalledWith([-7.62, 42.81], 4);
});

it('serves a repeated request from the cache', async () => {
  const { requestForecast } = createForecastHarness();
  expect(await requestForecast()).toEqual(await requestForecast());
});

it('refreshes a stale forecast', async () => {
  const { services, requestForecast } = createForecastHarness();
  const { fetchedAt } = await requestForecast();
  services.clock.advanceTime(FORECAST_REFRESH_INTERVAL_MS);
  expect((await requestForecast()).fetchedAt).toBeGreaterThan(fetchedAt);
});

it('answers concurrent requests on separate instances with one provider call', async () => {
  const { services, fetchDays, requestForecast } = createForecastHarness();
  fetchDays.mockImplementation(async (...parameters) => {
    await delay(300);
    return createFakeForecastProvider(services).fetchDays(...parameters);
  });
  await Promise.all(range(4).map(() => requestForecast()));
  expect(fetchDays).toHaveBeenCalledTimes(1);
});

it('acquires the expired lease of an instance that never finished', async () => {
  const { services, fetchDays, requestForecast } = createForecastHarness();
  await new Promise<void>((notifyProviderCall) => {
    fetchDays.mockImplementationOnce(() => new Promise(() => notifyProviderCall()));
    void requestForecast();
  });
  services.clock.advanceTime(MINUTE_MS);
  expect((await requestForecast()).days).toHaveLength(4);
});

it('keeps the cached forecast when the provider fails', async () => {
  const { services, fetchDays, requestForecast } = createForecastHarness();
  const cachedForecast = await requestForecast();
  services.clock.advanceTime(FORECAST_REFRESH_INTERVAL_MS);
  fetchDays.mockRejectedValue(new Error('HTTP 429'));
  expect(await requestForecast()).toEqual(cachedForecast);
});

it('is unavailable when the provider fails and nothing is cached', async () => {
  const { fetchDays, requestForecast } = createForecastHarness();
  fetchDays.mockRejectedValue(new Error('HTTP 429'));
  await expect(requestForecast()).rejects.toMatchObject({ code: 'unavailable' });
});

it('does not call the provider again directly after a failure', async () => {
  const { fetchDays, requestForecast } = createForecastHarness();
  fetchDays.mockRejectedValue(new Error('HTTP 429'));
  await requestForecast().catch(noop);
  await requestForecast().catch(noop);
  expect(fetchDays).toHaveBeenCalledTimes(1);
});

it('rejects a request with coordinates', async () => {
  const request = createForecastHarness().requestForecast({ ...REQUEST, lon: 2, lat: 48 });
  await expect(request).rejects.toMatchObject({ code: 'invalid-argument' });
});

it('refuses a stage that the route does not have', async () => {
  const request = createForecastHarness().requestForecast({ ...REQUEST, stageOrder: 99 });
  await expect(request).rejects.toMatchObject(UNKNOWN_STAGE);
});

describe('a custom route', () => {
  async function requestCustomForecast(userId: string | null) {
    const { services, requestForecast } = createForecastHarness();
    const route = createDrawnRoute('owner');
    await seedRecords(services, 'routes', [route]);
    return requestForecast({ routeId: route.id, stageOrder: 1 }, userId);
  }

  it('has a forecast for its owner, cached by rounded position', async () => {
    expect((await requestCustomForecast('owner')).cellId).toBe('-7.33_42.73');
  });

  it.each([null, 'other-user'])('is refused for userId %s', async (userId) => {
    await expect(requestCustomForecast(userId)).rejects.toMatchObject(UNKNOWN_STAGE);
  });
});
