import { kebabCase, mapKeys } from 'es-toolkit';
import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import { createCollection } from '../../../app/services/map/overlayFeatures';
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_PROPERTIES,
  CLUSTER_RADIUS,
  OVERLAY_LAYERS,
  OVERLAY_SOURCE_IDS,
  type MapTheme,
  type OverlayLayer,
} from '../../../app/services/map/overlayLayers';
import { LABEL_FONTS } from '../../basemap/basemapManifest';
import { createBasemapLayers } from './basemapLayers';
import type { Basemap } from './loadBasemap';
import { OFFLINE_MASK_ID } from './offlineMask';
import { TERRAIN_SOURCE } from './terrainTiles';

/** The pack's relief ends at zoom 10, so tiles above this level would add no detail. */
const RELIEF_MAX_ZOOM = 12;

export function hasContentPack({ manifest }: Basemap): boolean {
  return manifest.reliefTileIds.length > 0;
}

function convertProperties(properties: Record<string, unknown>) {
  return mapKeys(properties, (_value, name) => kebabCase(name));
}

/** @rnmapbox/maps and MapLibre share one style specification, in camelCase and kebab-case. */
function convertLayer({ layout, paint, ...layer }: OverlayLayer, source: string) {
  const font = layer.type === 'symbol' ? { textFont: [LABEL_FONTS.overlay] } : {};
  return {
    ...layer,
    source,
    layout: convertProperties({ ...layout, ...font }),
    paint: convertProperties({ ...paint }),
  } as LayerSpecification;
}

export function createMapStyle(
  basemap: Basemap,
  settlementsUrl: string,
  theme: MapTheme,
): StyleSpecification {
  const hasPack = hasContentPack(basemap);
  const sources: Record<string, SourceSpecification> = {
    terrain: hasPack ? { ...TERRAIN_SOURCE, maxzoom: RELIEF_MAX_ZOOM } : TERRAIN_SOURCE,
    settlements: { type: 'geojson', data: settlementsUrl, maxzoom: 12, buffer: 0 },
    // Simplification would drop the thin boxes between packs.
    [OFFLINE_MASK_ID]: { type: 'geojson', data: createCollection([]), tolerance: 0 },
  };
  for (const { id, objectUrl } of basemap.sources) {
    sources[id] = { type: 'geojson', data: objectUrl, maxzoom: 12 };
  }
  for (const id of OVERLAY_SOURCE_IDS) {
    sources[id] = {
      type: 'geojson',
      data: createCollection([]),
      cluster: id === 'pins',
      clusterRadius: CLUSTER_RADIUS,
      clusterMaxZoom: CLUSTER_MAX_ZOOM,
      clusterProperties: CLUSTER_PROPERTIES,
    };
  }
  const overlayLayers = OVERLAY_SOURCE_IDS.flatMap((id) =>
    OVERLAY_LAYERS[theme][id].map((layer) => convertLayer(layer, id)),
  );
  return {
    version: 8,
    transition: { duration: 0 },
    sources,
    layers: [...createBasemapLayers(theme, hasPack), ...overlayLayers],
  };
}
