import { findOpenStage } from '../../app/controllers/walk/openStages';
import { createTestServices } from './createTestServices';
import { flushPromises } from './flushPromises';
import { startSession } from './startRuntime';
import { startFrancesWalk, walkDistance } from './walkFixtures';

/** Launches the app, starts a stage in Sarria and walks `distanceKm`. */
export async function startWalker(distanceKm = 0, services = createTestServices()) {
  const session = await startSession(services);
  const walkId = await startFrancesWalk(session);
  const walker = {
    services,
    session,
    walkId,
    getWalk: () => walker.session.records.walks.getRecord(walkId),
    getStage: () => findOpenStage(walker.session, walkId),
    listStageLogs: () => walker.session.records.stageLogs.listRecords(),
    isTracking: () => services.location.store.getState().notification !== null,
    walkDistance: async (km: number): Promise<void> => {
      await walkDistance(services, walker.session, km);
      await flushPromises();
    },
    /** Kills the process, which ends the location task, and launches the app again. */
    relaunchApp: async (): Promise<void> => {
      walker.session.runtime.stopRuntime();
      await services.location.stopTracking();
      walker.session = await startSession(services);
      await flushPromises();
    },
  };
  if (distanceKm > 0) await walker.walkDistance(distanceKm);
  await flushPromises();
  return walker;
}

export type Walker = Awaited<ReturnType<typeof startWalker>>;
