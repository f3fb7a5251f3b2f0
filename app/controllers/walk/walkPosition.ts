import {
  decodeTrack,
  findCurrentWalk,
  findLatestStageLog,
  projectOntoLine,
  type Coordinates,
  type Walk,
} from '@vieira/core';
import { findRoute } from '../session/findRoute';
import type { Session, WalkPosition } from '../session/Session';
import { findOpenStage, getOpenStageStore } from './openStages';

function findLoggedPosition(session: Session, walk: Walk): WalkPosition | null {
  const stageLog = findLatestStageLog(session.records.stageLogs.listRecords(), walk.id);
  const lastPoint = stageLog && decodeTrack(stageLog.track).at(-1);
  const route = lastPoint && findRoute(session, walk.routeId);
  if (!route) return null;
  const coordinates: Coordinates = [lastPoint.lon, lastPoint.lat];
  const { kmAlong, offsetM } = projectOntoLine(route.line, coordinates, stageLog.endKm);
  return { walkId: walk.id, coordinates, kmAlong, offsetM, recordedAt: lastPoint.timestamp };
}

function findPosition(session: Session, previous: WalkPosition | null): WalkPosition | null {
  const walk = findCurrentWalk(session.records.walks.listRecords());
  if (!walk) return null;
  const stagePosition = findOpenStage(session, walk.id)?.position;
  const position = stagePosition
    ? { ...stagePosition, walkId: walk.id }
    : findLoggedPosition(session, walk);
  if (previous?.walkId !== walk.id) return position;
  return position && position.recordedAt > previous.recordedAt ? position : previous;
}

/** Recomputes the position without the stored one, which may come from a discarded stage. */
export function resetWalkPosition(session: Session): void {
  session.positionStore.setState({ position: findPosition(session, null) });
}

/** Keeps `session.positionStore` at the current walk's latest fix, between stages too. */
export function watchWalkPosition(session: Session): void {
  const { positionStore, records } = session;
  function updatePosition(): void {
    const previous = positionStore.getState().position;
    const position = findPosition(session, previous);
    if (position !== previous) positionStore.setState({ position });
  }

  for (const store of [getOpenStageStore(session), records.walks.store, records.stageLogs.store]) {
    session.addCleanup(store.subscribe(updatePosition));
  }
  updatePosition();
}
