import { MADRID } from '../../../../dev/landmarks';
import { getFrancesRoute } from '../../../../test/utils/francesRoute';
import {
  createStopLeg,
  createWalkLeg,
  FIRST_FIX_TIMESTAMP,
  generateFixes,
  type Leg,
} from '../../../../test/utils/generateFixes';
import { HOUR_MS, MINUTE_MS } from '../common';
import type { Coordinates, RouteLine } from '../geometry';
import { addStageFixes, closeStage, createOpenStage, hasLostSignal, pauseStage } from './openStage';

const PORTOMARIN: Coordinates = [-7.6157, 42.8075];
const route = getFrancesRoute();
const stage = createOpenStage(
  { id: 'stage', walkId: 'walk' },
  { name: 'Sarria', kmAlong: 652 },
  FIRST_FIX_TIMESTAMP,
);

function recordLeg(leg: Leg, options: Parameters<typeof generateFixes>[1] = {}) {
  return addStageFixes(stage, route, generateFixes([leg], options));
}

describe('hasLostSignal', () => {
  const now = FIRST_FIX_TIMESTAMP + 2 * MINUTE_MS;

  it('is true from two minutes without a fix', () => {
    expect([hasLostSignal(stage, now - 1), hasLostSignal(stage, now)]).toEqual([false, true]);
  });

  it('is true when every fix is too inaccurate', () => {
    expect(hasLostSignal(recordLeg(createStopLeg(2 * MINUTE_MS), { accuracyM: 80 }), now)).toBe(
      true,
    );
  });

  it('is false while the walker stands still', () => {
    expect(hasLostSignal(recordLeg(createStopLeg(HOUR_MS)), FIRST_FIX_TIMESTAMP + HOUR_MS)).toBe(
      false,
    );
  });

  it('is false during a pause', () => {
    expect(hasLostSignal(pauseStage(stage, FIRST_FIX_TIMESTAMP), now)).toBe(false);
  });
});

describe('addStageFixes', () => {
  it('moves the start to the town that the walker rode to', () => {
    expect(recordLeg(createStopLeg(MINUTE_MS), { start: PORTOMARIN }).startName).toBe('Portomarín');
  });

  it('keeps the start of a circular route for a first fix on the return leg', () => {
    const line: RouteLine = [
      [0, 0, 0, 0],
      [0.05, 0, 5.6, 0],
      [0, 0.05, 13.4, 0],
      [0, 0, 19, 0],
    ];
    const fixes = generateFixes([createStopLeg(MINUTE_MS)], { start: [0, 0.002] });
    const loopStage = { ...stage, startKm: 0, kmAlong: 0 };
    expect(addStageFixes(loopStage, { ...route, line }, fixes).startKm).toBe(0);
  });

  it('keeps the start when the first batch is a long walk', () => {
    expect(recordLeg(createWalkLeg(4000)).startName).toBe('Sarria');
  });

  it('makes no progress along the route far away from it', () => {
    expect(recordLeg(createWalkLeg(1000), { start: MADRID }).kmAlong).toBe(652);
  });
});

describe('closeStage', () => {
  it('leaves out the hours after the last fix', () => {
    const closedStage = closeStage(
      recordLeg(createStopLeg(HOUR_MS)),
      FIRST_FIX_TIMESTAMP + 9 * HOUR_MS,
    );
    expect(closedStage.closedDurationMs).toBe(HOUR_MS);
  });
});
