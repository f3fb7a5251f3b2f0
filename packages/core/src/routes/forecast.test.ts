import { DAY_MS } from '../common';
import {
  getWeatherCondition,
  isForecastExpired,
  selectUpcomingDays,
  type Forecast,
} from './forecast';

const DATES = ['2027-05-10', '2027-05-11', '2027-05-12', '2027-05-13'];
const forecast: Forecast = {
  cellId: 'frances-1',
  fetchedAt: 0,
  days: DATES.map((date) => ({ date, minC: 9, maxC: 21, precipMm: 0, code: 0 })),
};

const listUpcomingDates = (today: string) =>
  selectUpcomingDays(forecast, today).map(({ date }) => date);

it('selects the first three days on the day of the request', () => {
  expect(listUpcomingDates('2027-05-10')).toEqual(DATES.slice(0, 3));
});

it('still selects three days after midnight', () => {
  expect(listUpcomingDates('2027-05-11')).toEqual(DATES.slice(1));
});

it.each([
  [DAY_MS, false],
  [DAY_MS + 1, true],
])('at an age of %i ms, isForecastExpired returns %s', (ageMs, expected) => {
  expect(isForecastExpired(forecast, ageMs)).toBe(expected);
});

it.each([
  [0, 'clear'],
  [48, 'fog'],
  [66, 'freezingRain'],
  [86, 'snow'],
  [99, 'thunderstorm'],
  [42, 'unknown'],
  [null, 'unknown'],
])('maps WMO code %s to %s', (code, expected) => {
  expect(getWeatherCondition(code)).toBe(expected);
});
