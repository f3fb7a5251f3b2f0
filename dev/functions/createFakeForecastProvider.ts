import {
  DAY_MS,
  getLocalDate,
  getYearFraction,
  type Clock,
  type Coordinates,
  type ForecastDay,
} from '@vieira/core';
import { range, round } from 'es-toolkit';
import { createHash } from 'node:crypto';
import type { ForecastProvider } from '../../functions/src/forecasts/ForecastProvider';

const CLEAR_SKY = { code: 0, precipMm: 0, offsetC: 3 };
const SKIES = [
  CLEAR_SKY,
  { code: 1, precipMm: 0, offsetC: 2 },
  { code: 2, precipMm: 0, offsetC: 1 },
  { code: 2, precipMm: 0, offsetC: 0 },
  { code: 3, precipMm: 0, offsetC: -1 },
  { code: 53, precipMm: 0.8, offsetC: -2 },
  { code: 63, precipMm: 11, offsetC: -3 },
  { code: 80, precipMm: 4, offsetC: -1 },
];
/** Mid-January, as a fraction of the year. */
const COLDEST_YEAR_FRACTION = 0.04;

function generateDay(coordinates: Coordinates, date: string): ForecastDay {
  const seed = createHash('sha256').update(`${coordinates.join()}/${date}`).digest().readUInt8();
  const { code, precipMm, offsetC } = SKIES[seed % SKIES.length] ?? CLEAR_SKY;
  const seasonAngle = 2 * Math.PI * (getYearFraction(date) - COLDEST_YEAR_FRACTION);
  const meanC = 14 - 7 * Math.cos(seasonAngle);
  return {
    date,
    code,
    precipMm,
    minC: round(meanC - 4 - offsetC / 3, 1),
    maxC: round(meanC + 5 + offsetC, 1),
  };
}

/** Generates seasonal weather that depends only on the position and the date. */
export function createFakeForecastProvider({ clock }: { clock: Clock }): ForecastProvider {
  return {
    fetchDays(coordinates, dayCount) {
      const localNoon = new Date(clock.getTime()).setHours(12);
      const dates = range(dayCount).map((index) => getLocalDate(localNoon + index * DAY_MS));
      return Promise.resolve(dates.map((date) => generateDay(coordinates, date)));
    },
  };
}
