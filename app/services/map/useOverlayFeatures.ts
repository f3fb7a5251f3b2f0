import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import type { MapViewProps } from './MapView';
import {
  buildLineFeatures,
  buildMarkerFeatures,
  buildPinFeatures,
  buildPositionFeatures,
} from './overlayFeatures';
import type { OverlaySourceId } from './overlayLayers';
import { spreadCoincidentPins } from './spreadCoincidentPins';

/** Each collection keeps its identity until its own prop changes. */
export function useOverlayFeatures({
  lines,
  markers,
  pins,
  position,
}: MapViewProps): Record<OverlaySourceId, FeatureCollection> {
  const spreadPins = useMemo(() => spreadCoincidentPins(pins), [pins]);
  return {
    lines: useMemo(() => buildLineFeatures(lines), [lines]),
    markers: useMemo(() => buildMarkerFeatures(markers), [markers]),
    pins: useMemo(
      () => buildPinFeatures(spreadPins.filter((pin) => !pin.isHighlighted)),
      [spreadPins],
    ),
    position: useMemo(() => buildPositionFeatures(position), [position]),
    highlightedPins: useMemo(
      () => buildPinFeatures(spreadPins.filter((pin) => pin.isHighlighted)),
      [spreadPins],
    ),
  };
}
