import { getCallerNetwork } from './getCallerNetwork';

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, forged,203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8::5:6', '2001:db8:0:0'],
  [undefined, ''],
])('identifies X-Forwarded-For "%s" as "%s"', (header, expectedNetwork) => {
  expect(getCallerNetwork({ 'x-forwarded-for': header })).toBe(expectedNetwork);
});
