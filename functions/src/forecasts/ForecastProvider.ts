import type { Coordinates, ForecastDay } from '@vieira/core';

export interface ForecastProvider {
  /** Returns `dayCount` days, starting with the current date at `coordinates`. */
  fetchDays: (coordinates: Coordinates, dayCount: number) => Promise<ForecastDay[]>;
}
