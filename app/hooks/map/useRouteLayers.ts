import { findStageAtKm, type Route, type Walk } from '@vieira/core';
import { round } from 'es-toolkit';
import { useMemo } from 'react';
import {
  buildProgressLines,
  buildSectionLines,
  buildStageMarkers,
  getRouteSection,
  getSectionCamera,
} from '../../components/Map/routeLayers';
import { useSessionStore } from '../useSession';

/** Rounded to 100 m, so that the line is not rebuilt for every GPS fix. */
function useWalkedKm(walk: Walk | null): number | null {
  const trackedKm = useSessionStore(
    (session) => session.positionStore,
    ({ position }) =>
      position && position.walkId === walk?.id ? round(position.kmAlong, 1) : null,
  );
  return walk && (trackedKm ?? walk.progress?.kmAlong ?? walk.startKm);
}

/** `defaultCamera` frames the current stage of `walk`, or the whole route without a walk. */
export function useRouteLayers(route: Route, walk: Walk | null) {
  const kmAlong = useWalkedKm(walk);
  const startKm = walk?.startKm ?? 0;
  const stage = kmAlong === null ? null : findStageAtKm(route, kmAlong);

  const lines = useMemo(() => {
    if (kmAlong === null) return buildSectionLines(route, getRouteSection(route));
    return [
      ...buildSectionLines(route, { startKm: 0, endKm: startKm }, 'remaining'),
      ...buildProgressLines(route, { startKm, endKm: route.totalKm }, kmAlong),
    ];
  }, [route, startKm, kmAlong]);
  const markers = useMemo(() => buildStageMarkers(route, route.stages), [route]);
  const defaultCamera = useMemo(
    () => getSectionCamera(route, stage ?? getRouteSection(route)),
    [route, stage],
  );

  return { lines, markers, defaultCamera };
}
