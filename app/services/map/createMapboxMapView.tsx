import Mapbox, { type CameraStop } from '@rnmapbox/maps';
import { DARK_COLORS, type Coordinates } from '@vieira/core';
import { noop, once } from 'es-toolkit';
import type { Feature, Point } from 'geojson';
import { useCallback, useEffect, useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CAMERA_DURATION_MS, getCameraTarget, NO_INSETS, type CameraTarget } from './cameraTarget';
import { MapboxOverlay, type OverlayPressEvent } from './MapboxOverlay';
import { MAPBOX_STYLE_URL } from './mapboxStyle';
import type { MapView, MapViewProps } from './MapView';
import { findPressTarget } from './overlayFeatures';
import { OVERLAY_SOURCE_IDS, type OverlaySourceId } from './overlayLayers';
import { PIN_IMAGES } from './pinImages';
import { useCameraSync, type MoveCamera } from './useCameraSync';
import { useOverlayFeatures } from './useOverlayFeatures';
import { useStableCallback } from './useStableCallback';

const ORNAMENT_MARGIN = 8;

/** The dark theme dims the basemap, because a second style would need its own offline packs. */
const DIMMER_STYLES = {
  light: { backgroundColor: DARK_COLORS.background, backgroundOpacity: 0 },
  dark: { backgroundColor: DARK_COLORS.background, backgroundOpacity: 0.45 },
};

function createCameraStop(target: CameraTarget, durationMs: number): CameraStop {
  const { top, right, bottom, left } = target.padding;
  const stop: CameraStop = {
    padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
    animationMode: durationMs > 0 ? 'easeTo' : 'none',
    animationDuration: durationMs,
  };
  if ('center' in target)
    return { ...stop, centerCoordinate: target.center, zoomLevel: target.zoom };
  const [west, south, east, north] = target.bounds;
  return { ...stop, bounds: { ne: [east, north], sw: [west, south] } };
}

function getCoordinates({ geometry }: Feature<Point>): Coordinates {
  return geometry.coordinates.slice(0, 2) as Coordinates;
}

function MapboxMapView(props: MapViewProps) {
  const { insets = NO_INSETS, isInteractive = true } = props;
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();
  const features = useOverlayFeatures(props);
  const cameraRef = useRef<ComponentRef<typeof Mapbox.Camera>>(null);
  const pinSourceRef = useRef<Mapbox.ShapeSource>(null);
  const [initialStop] = useState(() => createCameraStop(getCameraTarget(props.camera, insets), 0));
  // Mapbox.MapView mounts its children, and with them the camera, only after its first layout.
  const [hasCamera, setHasCamera] = useState(false);

  const attachCamera = useCallback((camera: ComponentRef<typeof Mapbox.Camera> | null) => {
    cameraRef.current = camera;
    if (camera) setHasCamera(true);
  }, []);
  const moveCamera = useCallback<MoveCamera>(
    (target, durationMs) =>
      cameraRef.current?.setCamera(createCameraStop(target, isMotionReduced ? 0 : durationMs)),
    [isMotionReduced],
  );
  const handleGesture = useCameraSync(props, hasCamera ? moveCamera : undefined);

  async function expandCluster(cluster: Feature, center: Coordinates) {
    const zoom = await pinSourceRef.current?.getClusterExpansionZoom(cluster);
    if (zoom === undefined) return;
    handleGesture();
    moveCamera(getCameraTarget({ center, zoom }, insets), CAMERA_DURATION_MS);
  }

  const handleOverlayPress = useStableCallback((event: OverlayPressEvent) => {
    const { longitude, latitude } = event.coordinates;
    const target = findPressTarget(event.features, [longitude, latitude]);
    if (!target) return;
    if ('pinId' in target) {
      props.onPinPress?.(target.pinId);
    } else if ('markerId' in target) {
      props.onMarkerPress?.(target.markerId);
    } else {
      // The lookup rejects when `pins` changed after the press and the cluster no longer exists.
      expandCluster(target.feature, target.coordinates).catch(noop);
    }
  });

  const isPressable: Partial<Record<OverlaySourceId, boolean>> = {
    markers: props.onMarkerPress !== undefined,
    pins: true,
    highlightedPins: true,
  };
  const ornamentBottom = insets.bottom + ORNAMENT_MARGIN;

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.passive]}>
      <Mapbox.MapView
        accessibilityLabel={props.accessibilityLabel}
        style={styles.map}
        styleURL={MAPBOX_STYLE_URL}
        projection="mercator"
        // Android's SurfaceView ignores rounded corners and screen transitions.
        surfaceView={false}
        requestDisallowInterceptTouchEvent={isInteractive}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
        attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
        onPress={(point) => props.onPress?.(getCoordinates(point))}
        onLongPress={(point) => props.onLongPress?.(getCoordinates(point))}
        onCameraChanged={({ gestures }) => {
          if (gestures.isGestureActive) handleGesture();
        }}
      >
        <Mapbox.Camera ref={attachCamera} defaultSettings={initialStop} />
        <Mapbox.Images images={PIN_IMAGES} />
        <Mapbox.BackgroundLayer id="overlay-dimmer" style={DIMMER_STYLES[theme]} />
        {OVERLAY_SOURCE_IDS.map((sourceId) => (
          <MapboxOverlay
            key={sourceId}
            sourceId={sourceId}
            features={features[sourceId]}
            theme={theme}
            sourceRef={sourceId === 'pins' ? pinSourceRef : undefined}
            onPress={isPressable[sourceId] ? handleOverlayPress : undefined}
          />
        ))}
      </Mapbox.MapView>
    </View>
  );
}

export function createMapboxMapView(accessToken: string): MapView {
  const tokenRequest = Mapbox.setAccessToken(accessToken);
  // On Android, setTelemetryEnabled creates a native map, which requires the token. It waits for
  // the first map, so that a background start of the location task creates none.
  const disableTelemetry = once(() => tokenRequest.then(() => Mapbox.setTelemetryEnabled(false)));
  return function ConfiguredMapView(props) {
    useEffect(() => void disableTelemetry(), []);
    return <MapboxMapView {...props} />;
  };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  passive: { pointerEvents: 'none' },
});
