import type { Walk } from '../walk';
import { getFollowStatus, NO_NEWS_THRESHOLDS_MS } from './followStatus';

const WALK: Walk = {
  id: 'walk',
  ownerId: 'anna',
  updatedAt: 0,
  routeId: 'frances',
  status: 'active',
  startName: 'Sarria',
  endName: 'Santiago',
  startKm: 0,
  endKm: 100,
  createdAt: 0,
  startedAt: 0,
  startDate: '1970-01-01',
  finishedAt: null,
  finishDate: null,
  timeZone: 'UTC',
  progress: { kmAlong: 5, recordedAt: 0, isOffRoute: false },
  openStage: { id: 'stage', date: '1970-01-01', km: 5 },
};
const { walking: WALKING_MS, arrived: ARRIVED_MS } = NO_NEWS_THRESHOLDS_MS;

it.each<[Partial<Walk>, number, string]>([
  [{ status: 'planned', startedAt: null, progress: null }, 0, 'notStarted'],
  [{}, WALKING_MS, 'walking'],
  [{}, WALKING_MS + 1, 'noNews'],
  [{ progress: null }, 0, 'walking'],
  [{ openStage: null }, ARRIVED_MS, 'arrived'],
  [{ openStage: null }, ARRIVED_MS + 1, 'noNews'],
  [{ status: 'paused' }, ARRIVED_MS + 1, 'paused'],
  [{ status: 'finished' }, ARRIVED_MS + 1, 'finished'],
])('a walk with %j is, after %d ms, %s', (changes, now, expected) => {
  expect(getFollowStatus({ ...WALK, ...changes }, now)).toBe(expected);
});
