import { getLastKnownKm } from './lastKnownKm';

const progress = { kmAlong: 690, recordedAt: 2, isOffRoute: false };
const walk = { id: 'walk', startKm: 652, progress };
const fix = { walkId: 'walk', kmAlong: 674.2, offsetM: 10, recordedAt: 3 };

it.each([
  ['a newer fix', fix, 674.2],
  ['the fix that gave the progress', { ...fix, recordedAt: 2 }, 674.2],
  ['an older fix', { ...fix, recordedAt: 1 }, 690],
  ['a fix far from the route', { ...fix, offsetM: 6000 }, 690],
  ["another walk's fix", { ...fix, walkId: 'other' }, 690],
])('selects the km for %s', (_name, position, expectedKm) => {
  expect(getLastKnownKm(walk, position)).toBe(expectedKm);
});

it('is the start without a fix or progress', () => {
  expect(getLastKnownKm({ ...walk, progress: null }, null)).toBe(652);
});
