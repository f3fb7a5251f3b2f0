import { round } from 'es-toolkit';
import * as z from 'zod';
import {
  DAY_MS,
  defineCallable,
  HOUR_MS,
  idSchema,
  localDateSchema,
  timestampSchema,
} from '../common';
import type { Coordinates } from '../geometry';
import type { Route, Stage } from './route';
import { getStageEndCoordinates } from './routePosition';

const SHOWN_DAY_COUNT = 3;
/** One day more than is shown, so that a forecast cached yesterday still has three days left. */
export const FETCHED_FORECAST_DAY_COUNT = SHOWN_DAY_COUNT + 1;
export const FORECAST_REFRESH_INTERVAL_MS = HOUR_MS;
export const MAX_FORECAST_AGE_MS = DAY_MS;
/** Two decimal places make a cell about 1 km wide. */
const CELL_DECIMAL_PLACES = 2;

/** Null means that the provider has no value. */
const forecastDaySchema = z.object({
  date: localDateSchema,
  minC: z.number().nullable(),
  maxC: z.number().nullable(),
  precipMm: z.number().nullable(),
  /** WMO weather code. */
  code: z.number().nullable(),
});
export type ForecastDay = z.infer<typeof forecastDaySchema>;

export const forecastSchema = z.object({
  cellId: z.string(),
  days: z.array(forecastDaySchema),
  /** When the provider answered. */
  fetchedAt: timestampSchema,
});
export type Forecast = z.infer<typeof forecastSchema>;

/** The request names a stage, so that a guest cannot choose the coordinates. */
export const getForecastCallable = defineCallable(
  'getForecast',
  z.strictObject({ routeId: idSchema, stageOrder: z.int().positive() }),
  forecastSchema,
);

/** The rounded position under which a forecast is requested and cached. */
export interface ForecastCell {
  id: string;
  coordinates: Coordinates;
}

/**
 * A catalog cell has its stage's id, which is stable across catalog versions. A custom route's
 * cell is identified by its position, because an edit can move a stage end.
 */
export function getForecastCell(route: Route, stage: Stage): ForecastCell {
  const [lon, lat] = getStageEndCoordinates(route, stage);
  const coordinates: Coordinates = [
    round(lon, CELL_DECIMAL_PLACES),
    round(lat, CELL_DECIMAL_PLACES),
  ];
  return { id: route.isCustom ? coordinates.join('_') : stage.id, coordinates };
}

export function isForecastFresh(forecast: Forecast | undefined, now: number): boolean {
  return forecast !== undefined && now - forecast.fetchedAt < FORECAST_REFRESH_INTERVAL_MS;
}

export function isForecastExpired({ fetchedAt }: Forecast, now: number): boolean {
  return now - fetchedAt > MAX_FORECAST_AGE_MS;
}

/** Returns up to three days from `localDate` (`YYYY-MM-DD`) on. */
export function selectUpcomingDays({ days }: Forecast, localDate: string): ForecastDay[] {
  return days.filter(({ date }) => date >= localDate).slice(0, SHOWN_DAY_COUNT);
}

const WMO_CODE_GROUPS = [
  { condition: 'clear', codes: [0, 1] },
  { condition: 'partlyCloudy', codes: [2] },
  { condition: 'overcast', codes: [3] },
  { condition: 'fog', codes: [45, 48] },
  { condition: 'drizzle', codes: [51, 53, 55] },
  { condition: 'freezingRain', codes: [56, 57, 66, 67] },
  { condition: 'rain', codes: [61, 63, 65] },
  { condition: 'snow', codes: [71, 73, 75, 77, 85, 86] },
  { condition: 'showers', codes: [80, 81, 82] },
  { condition: 'thunderstorm', codes: [95, 96, 99] },
] as const;
export type WeatherCondition = (typeof WMO_CODE_GROUPS)[number]['condition'] | 'unknown';

export function getWeatherCondition(wmoCode: number | null): WeatherCondition {
  const group = WMO_CODE_GROUPS.find(({ codes }) => codes.some((code) => code === wmoCode));
  return group?.condition ?? 'unknown';
}
