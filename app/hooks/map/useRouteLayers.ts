import { findStageAtKm, getLastKnownKm, SHARED_KM_STEP, type Route, type Walk } from '@vieira/core';
import { round } from 'es-toolkit';
import { useMemo } from 'react';
import {
  buildProgressLines,
  buildSectionLines,
  buildStageMarkers,
  getRouteSection,
  getSectionCamera,
} from '../../components/Map/routeLayers';
import type { MapCamera } from '../../services/map/MapView';
import { useForegroundSessionStore } from '../useForegroundSessionStore';

export interface DefaultView {
  /** The map returns to `camera` only when this changes, never because the walker moves. */
  key: string;
  camera: MapCamera;
}

/** Rounded to 100 m, so that the line is not rebuilt for every GPS fix. */
function useWalkedKm(walk: Walk | null): number | null {
  return useForegroundSessionStore(
    (session) => session.positionStore,
    ({ position }) => walk && round(getLastKnownKm(walk, position), 1),
  );
}

/** `defaultView` frames the current stage of `walk`, or the whole route without a walk. */
export function useRouteLayers(route: Route, walk: Walk | null) {
  const kmAlong = useWalkedKm(walk);
  const startKm = walk?.startKm ?? 0;
  // A rounded position can fall just short of the end of a finished stage.
  const stage = kmAlong === null ? null : findStageAtKm(route, kmAlong + SHARED_KM_STEP);

  const lines = useMemo(() => {
    if (kmAlong === null) return buildSectionLines(route, getRouteSection(route));
    return [
      ...buildSectionLines(route, { startKm: 0, endKm: startKm }, 'remaining'),
      ...buildProgressLines(route, { startKm, endKm: route.totalKm }, kmAlong),
    ];
  }, [route, startKm, kmAlong]);
  const markers = useMemo(() => buildStageMarkers(route, route.stages), [route]);
  const camera = useMemo(
    () => getSectionCamera(route, stage ?? getRouteSection(route)),
    [route, stage],
  );

  const key = [route.id, walk?.id, walk?.openStage?.id].join('/');

  return { lines, markers, defaultView: { key, camera } satisfies DefaultView };
}
