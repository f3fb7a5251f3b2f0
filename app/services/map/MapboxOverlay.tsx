import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import { memo, type Ref } from 'react';

import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_PROPERTIES,
  CLUSTER_RADIUS,
  OVERLAY_LAYERS,
  type MapTheme,
  type OverlayLayer,
  type OverlaySourceId,
} from './overlayLayers';

export interface OverlayPressEvent {
  features: Feature[];
  coordinates: { longitude: number; latitude: number };
}

interface MapboxOverlayProps {
  sourceId: OverlaySourceId;
  features: FeatureCollection;
  theme: MapTheme;
  sourceRef?: Ref<ShapeSource>;
  /** A press that this handler receives does not reach the map. */
  onPress?: (event: OverlayPressEvent) => void;
}

function renderLayer({ id, type, filter, layout, paint }: OverlayLayer) {
  switch (type) {
    case 'line':
      return <LineLayer key={id} id={id} filter={filter} style={{ ...layout, ...paint }} />;
    case 'circle':
      return <CircleLayer key={id} id={id} filter={filter} style={{ ...layout, ...paint }} />;
    case 'symbol':
      return <SymbolLayer key={id} id={id} filter={filter} style={{ ...layout, ...paint }} />;
  }
}

/** Memoised because ShapeSource serialises its whole shape on every render. */
export const MapboxOverlay = memo(function MapboxOverlay({
  sourceId,
  features,
  theme,
  sourceRef,
  onPress,
}: MapboxOverlayProps) {
  return (
    <ShapeSource
      ref={sourceRef}
      id={sourceId}
      shape={features}
      cluster={sourceId === 'pins'}
      clusterRadius={CLUSTER_RADIUS}
      clusterMaxZoomLevel={CLUSTER_MAX_ZOOM}
      clusterProperties={CLUSTER_PROPERTIES}
      onPress={onPress}
    >
      {OVERLAY_LAYERS[theme][sourceId].map(renderLayer)}
    </ShapeSource>
  );
});
