import { uniqBy } from 'es-toolkit';
import type { Feature, Position } from 'geojson';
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

function listLineVertices({ geometry }: Feature): Position[] {
  if (geometry.type === 'LineString') return geometry.coordinates;
  return geometry.type === 'MultiLineString' ? geometry.coordinates.flat() : [];
}

/** Samples the basemap under the visible vertices of the lines, or at the centre without any. */
function getBasemapCoverage(map: MapLibreMap): 'full' | 'partial' | 'none' {
  const vertices = queryOverlays(map, ['lines'])
    .flatMap(listLineVertices)
    .map(([lng = 0, lat = 0]) => ({ lng, lat }))
    .filter((vertex) => map.getBounds().contains(vertex));
  const samples = vertices.length > 0 ? vertices : [map.getCenter()];
  const maskedCount = samples.filter(
    (sample) =>
      map.queryRenderedFeatures(map.project(sample), { layers: [OFFLINE_MASK_ID] }).length > 0,
  ).length;
  if (!map.isSourceLoaded('terrain') || maskedCount === samples.length) return 'none';
  return maskedCount === 0 ? 'full' : 'partial';
}

/** Returns the `data-*` attributes through which end-to-end tests read the canvas. */
export function readRenderedState(map: MapLibreMap): DOMStringMap {
  const lineIds = queryOverlays(map, ['lines']).map(({ properties }) => String(properties.lineId));
  return {
    mapBasemap: getBasemapCoverage(map),
    mapLineCount: String(new Set(lineIds).size),
    mapPins: JSON.stringify(listRenderedPoints(map, ['pins', 'highlightedPins'])),
  };
}
