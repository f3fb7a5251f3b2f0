import { getBounds, type Coordinates } from '@vieira/core';
import type { MapLine, MapMarker } from '../../services/map/MapView';

export function buildTrackLines(segments: readonly Coordinates[][]): MapLine[] {
  return segments
    .filter((coordinates) => coordinates.length > 1)
    .map((coordinates, index) => ({ id: `track-${index}`, style: 'walked', coordinates }));
}

/** Frames a recorded track and marks its ends, with `stops` between them. Null for an empty track. */
export function buildTrackLayers(
  segments: readonly Coordinates[][],
  { startName, endName }: { startName: string; endName: string },
  stops: readonly MapMarker[] = [],
) {
  const start = segments.at(0)?.at(0);
  const end = segments.at(-1)?.at(-1);
  if (!start || !end) return null;
  return {
    camera: { bounds: getBounds(segments.flat()) },
    lines: buildTrackLines(segments),
    markers: [
      { id: 'start', coordinates: start, label: startName },
      ...stops,
      { id: 'end', coordinates: end, label: endName, isHighlighted: true },
    ],
  };
}
