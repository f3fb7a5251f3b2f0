import { localDateSchema, SECOND_MS } from '@vieira/core';
import * as z from 'zod';
import type { GetSetting } from '../common/settings';
import type { ForecastProvider } from './ForecastProvider';

const DEFAULT_TIMEOUT_MS = 6 * SECOND_MS;

const valuesSchema = z.array(z.number().nullable());
const DAILY_VARIABLES = {
  weather_code: valuesSchema,
  temperature_2m_max: valuesSchema,
  temperature_2m_min: valuesSchema,
  precipitation_sum: valuesSchema,
};
const responseSchema = z.object({
  daily: z
    .object({ time: z.array(localDateSchema).min(1), ...DAILY_VARIABLES })
    .refine(
      (daily) => Object.values(daily).every((values) => values.length === daily.time.length),
      'Every daily variable must have the length of daily.time',
    ),
});

interface OpenMeteoOptions {
  getSetting: GetSetting;
  timeoutMs?: number;
}

/** `FORECAST_API_URL` is the full endpoint. Its query parameters, such as `apikey`, are kept. */
export function createOpenMeteoProvider({
  getSetting,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: OpenMeteoOptions): ForecastProvider {
  return {
    async fetchDays([lon, lat], dayCount) {
      const url = new URL(getSetting('FORECAST_API_URL'));
      url.searchParams.set('latitude', String(lat));
      url.searchParams.set('longitude', String(lon));
      url.searchParams.set('daily', Object.keys(DAILY_VARIABLES).join());
      url.searchParams.set('timezone', 'auto');
      url.searchParams.set('forecast_days', String(dayCount));

      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) {
        throw new Error(
          `FORECAST_API_URL returned HTTP ${response.status}: ${await response.text()}`,
        );
      }
      const { daily } = responseSchema.parse(await response.json());
      return daily.time.map((date, index) => ({
        date,
        minC: daily.temperature_2m_min[index] ?? null,
        maxC: daily.temperature_2m_max[index] ?? null,
        precipMm: daily.precipitation_sum[index] ?? null,
        code: daily.weather_code[index] ?? null,
      }));
    },
  };
}
