import { chunk } from 'es-toolkit';
import {
  createRideLeg,
  createStopLeg,
  createWalkLeg,
  FIRST_FIX_TIMESTAMP,
  generateFixes,
  offsetFix,
} from '../../../../test/utils/generateFixes';
import { trackBatches } from '../../../../test/utils/runTracker';
import { DAY_MS, MINUTE_MS } from '../common';
import type { LocationFix, TrackPoint } from './locationFix';
import {
  addFixes,
  createTracker,
  pauseTracker,
  resumeTracker,
  summarizeTracker,
  trackerStateSchema,
  type TrackerState,
} from './tracker';

const DAY_FIXES = generateFixes(
  [
    createWalkLeg(600, { gradient: 0.1 }),
    createStopLeg(5 * MINUTE_MS),
    createRideLeg(3000),
    createWalkLeg(600),
  ],
  { noiseM: 3, altitudeNoiseM: 3 },
);
/** 20 minutes at 75 m a minute, 12 fixes a minute. */
const WALK_FIXES = generateFixes([createWalkLeg(1500)]);
const KM_PER_FIX = 0.00625;

function startTracker(fixes: LocationFix[] = []): TrackerState {
  return addFixes(createTracker(FIRST_FIX_TIMESTAMP), fixes).state;
}

function getFinalKm(state: TrackerState): number {
  return summarizeTracker(pauseTracker(state).state).distanceKm;
}

describe('batches', () => {
  const expected = trackBatches([DAY_FIXES]);
  const batches = chunk(DAY_FIXES, 3);

  it.each([1, 7, 100])('gives the same track in batches of %d', (batchSize) => {
    expect(trackBatches(chunk(DAY_FIXES, batchSize))).toEqual(expected);
  });

  it('ignores a batch that is delivered twice', () => {
    expect(trackBatches(batches.flatMap((batch) => [batch, batch]))).toEqual(expected);
  });

  it('ignores old batches that are delivered again', () => {
    expect(trackBatches([...batches, ...batches])).toEqual(expected);
  });

  it('sorts the fixes of a batch', () => {
    expect(trackBatches([[...DAY_FIXES].reverse()])).toEqual(expected);
  });

  it('reorders swapped batches', () => {
    expect(trackBatches(chunk(batches, 2).flatMap((pair) => pair.reverse()))).toEqual(expected);
  });

  it('keeps the distance when a batch arrives after the reorder window', () => {
    const lateBatches = [WALK_FIXES.slice(0, 60), WALK_FIXES.slice(120), WALK_FIXES.slice(60, 120)];
    expect(trackBatches(lateBatches).distanceKm).toBeCloseTo(1.5, 1);
  });

  it('continues after a fix with a timestamp in the future', () => {
    const fixes = WALK_FIXES.map((fix, index) =>
      index === 50 ? { ...fix, timestamp: fix.timestamp + DAY_MS } : fix,
    );
    expect(trackBatches(chunk(fixes, 1)).distanceKm).toBeCloseTo(1.5, 1);
  });

  it('gives the same track when the state is restored from JSON after every fix', () => {
    let state = startTracker();
    const points: TrackPoint[] = [];
    for (const fix of DAY_FIXES) {
      const update = addFixes(state, [fix]);
      points.push(...update.points);
      state = trackerStateSchema.parse(JSON.parse(JSON.stringify(update.state)));
    }
    expect([...points, ...pauseTracker(state).points]).toEqual(expected.points);
    expect(getFinalKm(state)).toBe(expected.distanceKm);
  });
});

describe('active intervals', () => {
  const paused = pauseTracker(startTracker(WALK_FIXES.slice(0, 61))).state;

  it('drops fixes from before the start', () => {
    const state = createTracker(FIRST_FIX_TIMESTAMP + 10 * MINUTE_MS);
    expect(getFinalKm(addFixes(state, WALK_FIXES).state)).toBeCloseTo(0.75, 1);
  });

  it('drops fixes while paused', () => {
    expect(addFixes(paused, WALK_FIXES)).toEqual({ state: paused, points: [] });
  });

  it('adds no distance for fixes of the pause that arrive after it', () => {
    const resumed = resumeTracker(paused, FIRST_FIX_TIMESTAMP + 15 * MINUTE_MS);
    expect(getFinalKm(addFixes(resumed, WALK_FIXES).state)).toBeCloseTo(0.75, 1);
  });

  it('starts a segment on resume', () => {
    const timestamp = FIRST_FIX_TIMESTAMP + 6 * MINUTE_MS;
    const { points } = addFixes(resumeTracker(paused, timestamp), WALK_FIXES);
    expect(points[0]).toMatchObject({ timestamp, isSegmentStart: true });
  });

  it('ignores a resume while active', () => {
    expect(resumeTracker(startTracker(), FIRST_FIX_TIMESTAMP + DAY_MS)).toEqual(startTracker());
  });

  it('commits nothing more when a paused tracker is paused again', () => {
    expect(pauseTracker(paused)).toEqual({ state: paused, points: [] });
  });

  it('keeps the only fix of a short stage', () => {
    expect(pauseTracker(startTracker(WALK_FIXES.slice(0, 1))).points).toHaveLength(1);
  });
});

describe('summarizeTracker', () => {
  it('lags under 20 m after the first minute of a walk', () => {
    let state = startTracker(WALK_FIXES.slice(0, 12));
    for (let index = 12; index < WALK_FIXES.length; index++) {
      state = addFixes(state, WALK_FIXES.slice(index, index + 1)).state;
      expect(index * KM_PER_FIX - summarizeTracker(state).distanceKm).toBeLessThan(0.02);
    }
  });

  it('never reduces the distance', () => {
    let state = startTracker();
    for (const fix of DAY_FIXES) {
      const previousKm = summarizeTracker(state).distanceKm;
      state = addFixes(state, [fix]).state;
      expect(summarizeTracker(state).distanceKm).toBeGreaterThanOrEqual(previousKm);
    }
  });

  it('follows the position during a ride', () => {
    const fixes = generateFixes([createWalkLeg(200), createRideLeg(2000)]);
    expect(summarizeTracker(startTracker(fixes)).lastUsableFix).toEqual(fixes.at(-1));
  });

  it('keeps the position at a single spike', () => {
    const spike = WALK_FIXES.slice(60, 61).map((fix) => offsetFix(fix, 0, 500));
    const state = startTracker([...WALK_FIXES.slice(0, 60), ...spike]);
    expect(summarizeTracker(state).lastUsableFix).toEqual(WALK_FIXES[59]);
  });
});
