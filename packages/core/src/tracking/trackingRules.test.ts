import { range } from 'es-toolkit';
import {
  createRideLeg,
  createStopLeg,
  createWalkLeg,
  generateFixes,
  offsetFix,
} from '../../../../test/utils/generateFixes';
import { trackBatches, trackLegs } from '../../../../test/utils/runTracker';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common';
import type { LocationFix } from './locationFix';

const SEEDS = range(20);
const ONE_KM = createWalkLeg(1000);
const TWO_HOUR_STOP = createStopLeg(2 * HOUR_MS);

function expectWithin(actual: number, expected: number, tolerance: number): void {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

function trackAlteredKm(alterFix: (fix: LocationFix, index: number) => LocationFix) {
  return trackBatches([generateFixes([ONE_KM]).map(alterFix)]);
}

describe('walking', () => {
  it.each([1000, 5000, 30_000])('measures 1 km with 4 m noise every %d ms', (intervalMs) => {
    for (const seed of SEEDS) {
      expectWithin(trackLegs([ONE_KM], { noiseM: 4, intervalMs, seed }).distanceKm, 1, 0.05);
    }
  });

  it('records a point about every 10 m', () => {
    expectWithin(trackLegs([ONE_KM], { intervalMs: SECOND_MS }).points.length, 95, 8);
  });

  it.each([0.8, 1.5, 14])('counts movement at %d km/h', (speedKmh) => {
    expectWithin(trackLegs([createWalkLeg(1000, { speedKmh })]).distanceKm, 1, 0.04);
  });

  it('loses under 10% on switchbacks with a hairpin every 100 m', () => {
    const legs = range(10).map((index) =>
      createWalkLeg(100, { speedKmh: 2.5, bearingDegrees: index % 2 === 0 ? 70 : 290 }),
    );
    expectWithin(trackLegs(legs).distanceKm, 1, 0.1);
  });

  it('counts a 10-minute signal gap as a straight line', () => {
    const track = trackLegs([ONE_KM, createWalkLeg(750, { hasSignal: false }), ONE_KM]);
    expectWithin(track.distanceKm, 2.75, 0.02);
    expect(track.segmentCount).toBe(1);
  });

  it('counts a walk whose receiver repeats each position for 30 s', () => {
    const fixes = generateFixes([ONE_KM], { intervalMs: 30 * SECOND_MS }).flatMap((fix) =>
      range(30).map((second) => ({ ...fix, timestamp: fix.timestamp + second * SECOND_MS })),
    );
    expectWithin(trackBatches([fixes]).distanceKm, 1, 0.05);
  });
});

describe('bad fixes', () => {
  it('keeps fixes with an accuracy of 50 m', () => {
    expectWithin(trackLegs([ONE_KM], { accuracyM: 50 }).distanceKm, 1, 0.05);
  });

  it.each([{ accuracyM: 51 }, { accuracyM: -1 }, { lat: NaN }])('drops fixes with %o', (fields) => {
    const track = trackAlteredKm((fix) => ({ ...fix, ...fields }));
    expect(track).toMatchObject({ points: [], lastUsableFix: null });
  });

  it.each([0, 1, 80, 160])('ignores fix %d of 160 when it is 500 m off', (badIndex) => {
    const track = trackAlteredKm((fix, index) => offsetFix(fix, 0, index === badIndex ? 500 : 0));
    expectWithin(track.distanceKm, 1, 0.02);
    expect(track.segmentCount).toBe(1);
  });

  it.each([60, 500])('starts a segment and adds no distance at a jump of %d m', (jumpM) => {
    const track = trackAlteredKm((fix, index) => offsetFix(fix, 0, index > 80 ? jumpM : 0));
    expectWithin(track.distanceKm, 0.98, 0.02);
    expect(track.segmentCount).toBe(2);
  });
});

describe('rides', () => {
  it.each([true, false])('excludes a 20 km ride and a 2 h wait (signal: %s)', (hasSignal) => {
    const ride = createRideLeg(20_000, { hasSignal });
    const track = trackLegs([createWalkLeg(2000), ride, { ...TWO_HOUR_STOP, hasSignal }, ONE_KM], {
      noiseM: 2,
    });
    expectWithin(track.distanceKm, 3, 0.05);
    expect(track.segmentCount).toBe(2);
  });

  it('excludes a city bus that stops every 300 m', () => {
    const busLegs = range(15).flatMap((index) => [
      createRideLeg(12, { speedKmh: 9 }),
      createRideLeg(276, { speedKmh: 28 }),
      createRideLeg(12, { speedKmh: 9 }),
      createStopLeg((20 + 5 * index) * SECOND_MS),
    ]);
    const track = trackLegs([ONE_KM, ...busLegs, ONE_KM], { noiseM: 2 });
    expectWithin(track.distanceKm, 2, 0.08);
    expect(track.segmentCount).toBe(2);
  });

  it('excludes slow traffic within a ride', () => {
    const ride = createRideLeg(1000);
    const legs = [ONE_KM, ride, createRideLeg(1500, { speedKmh: 11 }), ride, ONE_KM];
    expectWithin(trackLegs(legs).distanceKm, 2, 0.05);
  });

  it('excludes a ride at 16 km/h', () => {
    const legs = [ONE_KM, createRideLeg(3000, { speedKmh: 16 }), ONE_KM];
    expectWithin(trackLegs(legs).distanceKm, 2, 0.05);
  });
});

describe('stops', () => {
  it.each([1000, 2000, 5000, 15_000, 30_000])(
    'adds under 50 m in 2 h of 4 m noise every %d ms',
    (intervalMs) => {
      // Dense sampling averages the noise and is slow to run, so it gets fewer seeds.
      for (const seed of range((2 * intervalMs) / SECOND_MS)) {
        const track = trackLegs([TWO_HOUR_STOP], { noiseM: 4, intervalMs, seed });
        expect(track.distanceKm).toBeLessThan(0.05);
      }
    },
  );

  it.each([0, MINUTE_MS])('adds under 50 m mid-walk (correlation %d ms)', (correlationMs) => {
    const legs = [createWalkLeg(100), TWO_HOUR_STOP, createWalkLeg(100)];
    for (const seed of SEEDS) {
      expectWithin(trackLegs(legs, { noiseM: 4, correlationMs, seed }).distanceKm, 0.2, 0.05);
    }
  });

  it('records a point every 30 s', () => {
    expect(trackLegs([createStopLeg(10 * MINUTE_MS)], { noiseM: 2 }).points).toHaveLength(21);
  });
});

describe('ascent', () => {
  it.each([0, 3])('measures 500 m for 5 km at 10%% with %d m noise', (altitudeNoiseM) => {
    const climb = createWalkLeg(5000, { gradient: 0.1 });
    expectWithin(trackLegs([climb], { altitudeNoiseM }).ascentM, 500, 10);
  });

  it('measures a steep climb at 1.2 km/h', () => {
    const climb = createWalkLeg(2000, { gradient: 0.25, speedKmh: 1.2 });
    expectWithin(trackLegs([climb]).ascentM, 500, 20);
  });

  it('ignores altitude spikes', () => {
    const track = trackAlteredKm((fix, index) => ({ ...fix, altitudeM: index % 25 ? 450 : 530 }));
    expect(track.ascentM).toBe(0);
  });

  it.each([
    [3, 0],
    [4, 4],
  ])('counts a gain of %d m as %d m', (gainM, expectedM) => {
    const track = trackAlteredKm((fix, index) => ({ ...fix, altitudeM: index < 80 ? 0 : gainM }));
    expectWithin(track.ascentM, expectedM, 1);
  });

  it('skips fixes without an altitude', () => {
    const track = trackAlteredKm((fix, index) => ({ ...fix, altitudeM: index < 80 ? null : 450 }));
    expect(track.ascentM).toBe(0);
  });

  it('adds nothing while standing still', () => {
    expect(trackLegs([TWO_HOUR_STOP], { noiseM: 4, altitudeNoiseM: 8 }).ascentM).toBe(0);
  });

  it('excludes the climb of a ride', () => {
    expect(trackLegs([ONE_KM, createRideLeg(5000, { gradient: 0.1 }), ONE_KM]).ascentM).toBe(0);
  });
});
