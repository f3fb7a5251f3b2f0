import { HOUR_MS, measureDistanceM, type LocationFix, type Route } from '@vieira/core';
import { asyncNoop, chunk, sum } from 'es-toolkit';
import { runWithStageLock } from '../../app/controllers/walk/openStages';
import { endStage, pauseWalk, startRecording } from '../../app/controllers/walk/walkLifecycle';
import { FIX_INTERVAL_MS, generateLineFixes } from '../../dev/fakes/generateLineFixes';
import { flushPromises } from '../utils/flushPromises';
import { applyRandomEvent, scheduleKill } from './events';
import type { Simulation } from './Simulation';
import { createItemKey, USER_ACTIONS } from './userActions';

const BATCHES_PER_STAGE = 8;
const ACTIONS_PER_BATCH = 3;
const OVERNIGHT_DURATION_MS = 18 * HOUR_MS;

const ACTION_WEIGHTS: Record<keyof typeof USER_ACTIONS, number> = {
  addEntry: 3,
  editEntry: 3,
  deleteEntry: 1,
  addPhoto: 4,
  deletePhoto: 2,
  addStamp: 3,
  editStamp: 1,
  replaceStampPhoto: 1,
  deleteStamp: 1,
  addPlace: 2,
  editPlace: 1,
  deletePlace: 1,
  editOvernightStop: 1,
  addPost: 2,
  deletePost: 1,
  sendMessage: 4,
};

/** Delivers `fixes` as if they began now, and again after a kill, even if the app stored them. */
async function deliverBatch({ app, services }: Simulation, fixes: LocationFix[]): Promise<void> {
  const { clock, location } = services;
  const startedAt = clock.getTime();
  const batch = fixes.map((fix, index) => ({
    ...fix,
    timestamp: startedAt + (index + 1) * FIX_INTERVAL_MS,
  }));
  clock.advanceTime(batch.length * FIX_INTERVAL_MS);
  await app.repeatUntilAcknowledged(async (session) => {
    // The task stores the fixes under the stage lock. Its requests overlap the next steps.
    const storing = flushPromises().then(() => runWithStageLock(session, asyncNoop));
    await Promise.race([location.deliverFixes(batch), storing]);
  });
}

export function measurePathKm(fixes: Pick<LocationFix, 'lon' | 'lat'>[]): number {
  const stepsM = fixes.map((fix, index) => {
    const previousFix = fixes[index - 1] ?? fix;
    return measureDistanceM([previousFix.lon, previousFix.lat], [fix.lon, fix.lat]);
  });
  return sum(stepsM) / 1000;
}

/** Records one stage with one pause and random user actions. Returns the generated distance in km. */
export async function walkStage(
  simulation: Simulation,
  route: Route,
  stage: Route['stages'][number],
): Promise<number> {
  const { app, model, random, services, walkId } = simulation;
  const { startKm, endKm, endName } = stage;
  const fixes = generateLineFixes({ line: route.line, startKm, endKm });
  const batches = chunk(fixes, Math.ceil(fixes.length / BATCHES_PER_STAGE));
  const batchAfterPause = random.drawItem(batches);

  await applyRandomEvent(simulation);
  await app.repeatUntilAcknowledged((session) => startRecording(session, walkId));
  for (const batch of batches) {
    await applyRandomEvent(simulation);
    if (batch === batchAfterPause) {
      await app.repeatUntilAcknowledged(pauseWalk);
      await app.repeatUntilAcknowledged((session) => startRecording(session, walkId));
    }
    services.device.setForeground(random.drawInteger(2) === 0);
    await deliverBatch(simulation, batch);
    services.device.setForeground(true);
    for (let actionCount = 0; actionCount < ACTIONS_PER_BATCH; actionCount++) {
      await applyRandomEvent(simulation);
      await USER_ACTIONS[random.drawWeightedKey(ACTION_WEIGHTS)](simulation);
    }
  }

  const key = createItemKey(simulation);
  const ending = { endName, overnightPlace: key, finishesWalk: stage === route.stages.at(-1) };
  // An ending has the most writes that depend on each other, so each one gets a kill.
  scheduleKill(simulation);
  await app.repeatUntilAcknowledged((session) => endStage(session, walkId, ending));
  model.recordChange('stageLogs', key, key, true);
  services.clock.advanceTime(OVERNIGHT_DURATION_MS);
  return measurePathKm(fixes);
}
