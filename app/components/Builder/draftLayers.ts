import {
  buildDraftLine,
  getBounds,
  getCoordinates,
  listDraftSegments,
  type DraftStage,
  type RouteDraft,
} from '@vieira/core';
import type { MapCamera, MapLine, MapMarker } from '../../services/map/MapView';

/** Galicia, where every Camino ends. */
const INITIAL_CAMERA: MapCamera = { bounds: [-8.7, 42.5, -7.3, 43.2] };

export function getDraftCamera(draft: RouteDraft): MapCamera {
  const line = buildDraftLine(draft);
  if (line) return { bounds: getBounds(line.map(getCoordinates)) };
  const start = draft.waypoints[0];
  return start ? { center: start.coordinates, zoom: 11 } : INITIAL_CAMERA;
}

export function listDraftLines(draft: RouteDraft): MapLine[] {
  return listDraftSegments(draft).map((coordinates, index) => ({
    id: `segment-${index}`,
    style: 'walked',
    coordinates,
  }));
}

/** Returns a marker for each waypoint, whose id is the waypoint's index. */
export function listDraftMarkers(
  draft: RouteDraft,
  stages: readonly DraftStage[],
  selectedIndex: number | null,
): MapMarker[] {
  const endNames = new Map(stages.map((stage) => [stage.endWaypointIndex, stage.endName]));
  return draft.waypoints.map(({ coordinates, isStageEnd }, index) => {
    const endName = isStageEnd ? endNames.get(index) : undefined;
    return {
      id: String(index),
      coordinates,
      label: index === 0 ? stages[0]?.startName : endName,
      isHighlighted: index === selectedIndex,
    };
  });
}
