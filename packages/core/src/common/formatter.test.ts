import { getFormatter } from './formatter';
import { MINUTE_MS } from './time';

it('uses the decimal separator of the language', () => {
  expect(getFormatter('de').formatKm(22.24)).toBe('22,2\u00a0km');
});

it('formats a calendar date without shifting it by the time zone', () => {
  expect(getFormatter('it').formatDate('2027-05-11', 'long')).toBe('martedì 11 maggio');
});

it('formats hours and minutes', () => {
  expect(getFormatter('en').formatDuration(151 * MINUTE_MS)).toBe('2\u00a0h 31\u00a0min');
});

it('reads a timestamp from a clock that is ahead as "just now"', () => {
  expect(getFormatter('en').formatAge(5 * MINUTE_MS, 0)).toBe('just now');
});
