import type { Coordinates } from '@vieira/core';
import { noop } from 'es-toolkit';
import type { Point } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import { CAMERA_DURATION_MS, getCameraTarget } from '../../../app/services/map/cameraTarget';
import type { MapViewProps } from '../../../app/services/map/MapView';
import { OVERLAY_SOURCE_IDS, type OverlaySourceId } from '../../../app/services/map/overlayLayers';
import { useCameraSync } from '../../../app/services/map/useCameraSync';
import { useOverlayFeatures } from '../../../app/services/map/useOverlayFeatures';
import { createSettlementFilter, SETTLEMENT_LAYER_ID } from './basemapLayers';
import type { MapController } from './createMapController';
import { listenForPresses } from './listenForPresses';

/** Applies the camera, overlays and handlers of `props`. `controller` is null until its style loads. */
export function useMapProps(controller: MapController | null, props: MapViewProps): void {
  const features = useOverlayFeatures(props);
  const reportGesture = useCameraSync(props, controller?.moveCamera);

  useEffect(() => {
    OVERLAY_SOURCE_IDS.forEach((sourceId) => controller?.setFeatures(sourceId, features[sourceId]));
  }, [controller, features]);

  useEffect(() => {
    const labels = props.markers?.flatMap(({ label }) => label ?? []) ?? [];
    controller?.map.setFilter(SETTLEMENT_LAYER_ID, createSettlementFilter(labels));
  }, [controller, props.markers]);

  async function expandCluster(clusterId: number, center: Coordinates) {
    const zoom = await controller?.getClusterExpansionZoom(clusterId);
    if (zoom === undefined) return;
    reportGesture();
    controller?.moveCamera(getCameraTarget({ center, zoom }, props.insets), CAMERA_DURATION_MS);
  }

  const handlePress = useEffectEvent((point: Point, coordinates: Coordinates) => {
    const sourceIds: OverlaySourceId[] = ['pins', 'highlightedPins'];
    if (props.onMarkerPress) sourceIds.push('markers');
    const target = controller?.findTargetAt(point, sourceIds);
    if (!target) {
      props.onPress?.(coordinates);
    } else if ('pinId' in target) {
      props.onPinPress?.(target.pinId);
    } else if ('markerId' in target) {
      props.onMarkerPress?.(target.markerId);
    } else {
      // The lookup rejects when `pins` changed after the press and the cluster no longer exists.
      expandCluster(target.cluster_id, target.coordinates).catch(noop);
    }
  });
  const handleLongPress = useEffectEvent((coordinates: Coordinates) =>
    props.onLongPress?.(coordinates),
  );
  const handleGesture = useEffectEvent(reportGesture);

  useEffect(() => {
    if (!controller) return;
    const { map } = controller;
    const moveSubscription = map.on('movestart', ({ originalEvent }) => {
      if (originalEvent) handleGesture();
    });
    const removePressListeners = listenForPresses(map, {
      onPress: (point) => handlePress(point, map.unproject(point).toArray()),
      onLongPress: (point) => handleLongPress(map.unproject(point).toArray()),
    });
    return () => {
      moveSubscription.unsubscribe();
      removePressListeners();
    };
  }, [controller]);
}
