import { uniqBy } from 'es-toolkit';
import type { Map as MapLibreMap } from 'maplibre-gl';

import { pointFeatureSchema } from '../../../app/services/map/overlayFeatures';
import { OVERLAY_LAYERS, type OverlaySourceId } from '../../../app/services/map/overlayLayers';
import { PIN_SIZE } from '../../../app/services/map/pinStyles';
import { OFFLINE_MASK_ID } from './offlineMask';

/** `x` and `y` are the point to press, in CSS pixels from the map's top left corner. */
export interface RenderedPoint {
  id: string;
  /** A `MapPinKind`, `cluster` or `marker`. */
  kind: string;
  x: number;
  y: number;
}

export function getLayerIds(sourceIds: OverlaySourceId[]): string[] {
  return sourceIds.flatMap((sourceId) => OVERLAY_LAYERS.light[sourceId].map(({ id }) => id));
}

function queryOverlays(map: MapLibreMap, sourceIds: OverlaySourceId[]) {
  return map.queryRenderedFeatures({ layers: getLayerIds(sourceIds) });
}

function listRenderedPoints(map: MapLibreMap, sourceIds: OverlaySourceId[]): RenderedPoint[] {
  const points = queryOverlays(map, sourceIds).map((feature) => {
    const { geometry, properties } = pointFeatureSchema.parse(feature);
    const { x, y } = map.project(geometry.coordinates).round();
    if ('markerId' in properties) return { id: properties.markerId, kind: 'marker', x, y };
    const head = { x, y: y - PIN_SIZE.headOffset };
    if ('pinId' in properties) return { id: properties.pinId, kind: properties.kind, ...head };
    return { id: `cluster-${properties.cluster_id}`, kind: 'cluster', ...head };
  });
  // A feature is returned once for each tile that it touches.
  return uniqBy(points, ({ id }) => id);
}

function isBasemapVisible(map: MapLibreMap): boolean {
  const center = map.project(map.getCenter());
  const isMasked = map.queryRenderedFeatures(center, { layers: [OFFLINE_MASK_ID] }).length > 0;
  return map.isSourceLoaded('terrain') && !isMasked;
}

/** Returns the `data-*` attributes through which end-to-end tests read the canvas. */
export function readRenderedState(map: MapLibreMap): DOMStringMap {
  const lineIds = queryOverlays(map, ['lines']).map(({ properties }) => String(properties.lineId));
  return {
    mapBasemap: String(isBasemapVisible(map)),
    mapLineCount: String(new Set(lineIds).size),
    mapPins: JSON.stringify(listRenderedPoints(map, ['pins', 'highlightedPins'])),
    mapMarkers: JSON.stringify(listRenderedPoints(map, ['markers'])),
    mapPosition: String(queryOverlays(map, ['position']).length > 0),
    mapZoom: map.getZoom().toFixed(2),
  };
}
