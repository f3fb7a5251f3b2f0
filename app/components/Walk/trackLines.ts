import { splitTrackSegments, type TrackPoint } from '@vieira/core';
import type { MapLine } from '../../services/map/MapView';

export function buildTrackLines(points: readonly TrackPoint[]): MapLine[] {
  return splitTrackSegments(points)
    .filter((coordinates) => coordinates.length > 1)
    .map((coordinates, index) => ({ id: `track-${index}`, style: 'walked', coordinates }));
}
