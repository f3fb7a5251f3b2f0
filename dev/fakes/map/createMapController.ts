import type { FeatureCollection } from 'geojson';
import {
  Map as MapLibreMap,
  type GeoJSONSource,
  type Point,
  type StyleSpecification,
} from 'maplibre-gl';

import type { CameraTarget } from '../../../app/services/map/cameraTarget';
import { findPressTarget } from '../../../app/services/map/overlayFeatures';
import type { OverlaySourceId } from '../../../app/services/map/overlayLayers';
import { PIN_IMAGE_SCALE } from '../../../app/services/map/pinStyles';
import type { Basemap } from './loadBasemap';
import { getLayerIds, readRenderedState } from './renderedState';
import { getPixelRatio } from './terrainTiles';

/** Half of the 44 pt hitbox of @rnmapbox/maps. */
const HIT_RADIUS = 22;
/** MapLibre refuses to fit bounds when the padding leaves no room. */
const MAX_PADDING_FRACTION = 0.85;

interface MapControllerOptions {
  container: HTMLElement;
  style: StyleSpecification;
  images: Basemap['images'];
  isInteractive: boolean;
  zoom: number;
}

function applyCameraTarget(map: MapLibreMap, target: CameraTarget, duration: number): void {
  const { top, bottom } = target.padding;
  if ('center' in target) {
    // `padding` would persist and add to that of a later fitBounds.
    map.easeTo({
      center: target.center,
      zoom: target.zoom ?? map.getZoom(),
      offset: [0, (top - bottom) / 2],
      duration,
    });
    return;
  }
  const maxPadding = map.getContainer().clientHeight * MAX_PADDING_FRACTION;
  const scale = Math.min(1, maxPadding / (top + bottom));
  const padding = { ...target.padding, top: top * scale, bottom: bottom * scale };
  map.fitBounds(target.bounds, { padding, duration, linear: true });
}

export type MapController = ReturnType<typeof createMapController>;

/** Creates a MapLibre map and mirrors what it renders to the `data-*` attributes of `container`. */
export function createMapController({
  container,
  style,
  images,
  isInteractive,
  zoom,
}: MapControllerOptions) {
  const map = new MapLibreMap({
    container,
    style,
    zoom,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    maxZoom: 18,
    fadeDuration: 0,
    renderWorldCopies: false,
    pixelRatio: getPixelRatio(),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // `container` is the labelled region.
  map.getCanvas().removeAttribute('role');
  map.getCanvas().removeAttribute('aria-label');

  const featuresBySourceId = new Map<string, FeatureCollection>();
  let cameraTarget: CameraTarget | null = null;

  function markBusy() {
    container.dataset.mapIdle = 'false';
  }

  markBusy();
  map.on('style.load', () => {
    images.forEach(({ name, image }) => map.addImage(name, image, { pixelRatio: PIN_IMAGE_SCALE }));
  });
  map.on('movestart', ({ originalEvent }) => {
    markBusy();
    if (originalEvent) cameraTarget = null;
  });
  map.on('resize', () => {
    if (cameraTarget) applyCameraTarget(map, cameraTarget, 0);
  });
  map.on('idle', () => {
    Object.assign(container.dataset, readRenderedState(map), { mapIdle: 'true' });
  });

  return {
    map,
    moveCamera: (target: CameraTarget, durationMs: number) => {
      cameraTarget = target;
      applyCameraTarget(map, target, durationMs);
    },
    setFeatures: (sourceId: string, features: FeatureCollection) => {
      if (featuresBySourceId.get(sourceId) === features) return;
      featuresBySourceId.set(sourceId, features);
      markBusy();
      map.getSource<GeoJSONSource>(sourceId)?.setData(features);
    },
    /** Prefers a feature under `point` to one that is only within the hitbox. */
    findTargetAt: (point: Point, sourceIds: OverlaySourceId[]) => {
      const options = { layers: getLayerIds(sourceIds) };
      const coordinates = map.unproject(point).toArray();
      const nearbyFeatures = map.queryRenderedFeatures(
        [
          [point.x - HIT_RADIUS, point.y - HIT_RADIUS],
          [point.x + HIT_RADIUS, point.y + HIT_RADIUS],
        ],
        options,
      );
      const topFeatures = map.queryRenderedFeatures(point, options).slice(0, 1);
      return (
        findPressTarget(topFeatures, coordinates) ?? findPressTarget(nearbyFeatures, coordinates)
      );
    },
    getClusterExpansionZoom: (clusterId: number) =>
      map.getSource<GeoJSONSource>('pins')?.getClusterExpansionZoom(clusterId),
  };
}
