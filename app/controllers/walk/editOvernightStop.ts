import { findLatestStageLog, locateStageEnd, type StageLog } from '@vieira/core';
import { findRoute } from '../session/findRoute';
import type { Session } from '../session/Session';
import { runWithStageLock } from './openStages';
import { createProgress } from './walkProgress';

/** Changes a logged day's overnight stop and end. The latest day's end is also the walk's progress. */
export function editOvernightStop(
  session: Session,
  { id, walkId, date, endKm }: StageLog,
  overnightPlace: string,
): Promise<void> {
  const { walks, stageLogs } = session.records;
  return runWithStageLock(session, async () => {
    const walk = walks.getRecord(walkId);
    const route = walk && findRoute(session, walk.routeId);
    if (!route) return stageLogs.updateRecord(id, { overnightPlace });

    const end = locateStageEnd({ walk, route, kmAlong: endKm, date }, overnightPlace);
    await stageLogs.updateRecord(id, { overnightPlace, endName: end.name, endKm: end.kmAlong });
    const isLatestStage =
      !walk.openStage && findLatestStageLog(stageLogs.listRecords(), walkId)?.id === id;
    if (isLatestStage && end.kmAlong !== endKm) {
      const progress = createProgress(end.kmAlong, session.services.clock.getTime());
      await walks.updateRecord(walkId, { progress });
    }
  });
}
