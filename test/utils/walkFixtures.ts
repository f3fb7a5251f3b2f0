import { getDefaultSection, type StageEnding } from '@vieira/core';
import type { Session } from '../../app/controllers/session/Session';
import { requestLocationAccess } from '../../app/controllers/walk/locationAccess';
import { planWalk, startRecording } from '../../app/controllers/walk/walkLifecycle';
import type { TestServices } from './createTestServices';
import { getFrancesRoute, SARRIA_STAGE_ID } from './francesRoute';

export const STAGE_ENDING: StageEnding = {
  overnightPlace: 'Casa Ana',
  endName: 'Ferreiros',
  finishesWalk: false,
};

/** Allows location and starts recording a new walk on the Francés. Returns the walk's id. */
export async function startFrancesWalk(
  session: Session,
  stageId = SARRIA_STAGE_ID,
): Promise<string> {
  const route = getFrancesRoute();
  const walkId = await planWalk(session, route, getDefaultSection(route, stageId));
  await requestLocationAccess(session.runtime, 'tracking');
  await startRecording(session, walkId);
  return walkId;
}

/** Continues the active walk along the Francés from its current position. */
export function walkDistance(
  services: TestServices,
  session: Session,
  distanceKm: number,
): Promise<void> {
  const walk = session.records.walks.listRecords().find(({ status }) => status === 'active');
  const startKm = session.positionStore.getState().position?.kmAlong ?? walk?.startKm ?? 0;
  return services.location.walkLine({ line: getFrancesRoute().line, startKm, distanceKm });
}
