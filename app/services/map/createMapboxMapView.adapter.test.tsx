import Mapbox from '@rnmapbox/maps';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type * as React from 'react';

import { flushPromises } from '../../../test/utils/flushPromises';
import { CAMERA_DURATION_MS } from './cameraTarget';
import { createMapboxMapView } from './createMapboxMapView';
import type { MapViewProps } from './MapView';
import { createPoint } from './overlayFeatures';

const mockSetCamera = jest.fn();
const mockRenderSource = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual<typeof React>('react');
  return {
    setAccessToken: () => Promise.resolve(),
    setTelemetryEnabled: jest.fn(),
    MapView: (props: object) => createElement('MapView', { ...props, testID: 'map' }),
    Camera: function Camera({ ref }: { ref: React.Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
    ShapeSource: function ShapeSource({ ref, ...props }: { ref: React.Ref<unknown>; id: string }) {
      useImperativeHandle(ref, () => ({ getClusterExpansionZoom: () => Promise.resolve(12) }));
      mockRenderSource(props.id);
      return createElement('ShapeSource', { ...props, testID: props.id });
    },
    Images: 'Images',
    BackgroundLayer: 'BackgroundLayer',
    CircleLayer: 'CircleLayer',
    LineLayer: 'LineLayer',
    SymbolLayer: 'SymbolLayer',
  };
});

const PROPS: MapViewProps = {
  accessibilityLabel: 'Map',
  camera: { bounds: [-7.7, 42.7, -7.4, 42.9] },
  lines: [
    {
      id: 'route',
      style: 'walked',
      coordinates: [
        [-7.4, 42.7],
        [-7.7, 42.9],
      ],
    },
  ],
  pins: [{ id: 'fountain', kind: 'water', coordinates: [-7.5, 42.8] }],
};
const PRESS_COORDINATES = { longitude: -7.5, latitude: 42.8 };

async function renderMap(props: Partial<MapViewProps> = {}) {
  const MapView = createMapboxMapView('pk.test');
  await renderAsync(<MapView {...PROPS} {...props} />);
  mockRenderSource.mockClear();
  return (changedProps: Partial<MapViewProps>) =>
    screen.rerenderAsync(<MapView {...PROPS} {...props} {...changedProps} />);
}

function emitCameraChange(isGestureActive: boolean) {
  return fireEventAsync(screen.getByTestId('map'), 'cameraChanged', {
    gestures: { isGestureActive },
  });
}

beforeEach(() => jest.clearAllMocks());

it('disables telemetry', async () => {
  await renderMap();
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('makes no telemetry call, which creates a native map, until a map is rendered', async () => {
  createMapboxMapView('pk.test');
  await flushPromises();
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

it('keeps the logo and the attribution above the bottom inset', async () => {
  await renderMap({ insets: { top: 0, bottom: 300 } });
  expect(screen.getByTestId('map').props).toMatchObject({
    logoPosition: { bottom: 308 },
    attributionPosition: { bottom: 308 },
  });
});

it('applies the first camera without animation', async () => {
  await renderMap();
  expect(mockSetCamera.mock.calls).toMatchObject([[{ animationMode: 'none' }]]);
});

it('animates to a new camera object with equal values', async () => {
  const updateProps = await renderMap();
  await emitCameraChange(true);
  await updateProps({ camera: { ...PROPS.camera } });
  expect(mockSetCamera.mock.lastCall).toMatchObject([{ animationDuration: CAMERA_DURATION_MS }]);
});

it('does not undo a gesture when the insets change', async () => {
  const updateProps = await renderMap();
  await emitCameraChange(true);
  await updateProps({ insets: { top: 0, bottom: 300 } });
  expect(mockSetCamera).toHaveBeenCalledTimes(1);
});

it('does not report a camera animation as a gesture', async () => {
  const onGesture = jest.fn();
  await renderMap({ onGesture });
  await emitCameraChange(false);
  expect(onGesture).not.toHaveBeenCalled();
});

it('renders only the position source when the position and a handler change', async () => {
  const updateProps = await renderMap();
  await updateProps({ position: [-7.5, 42.8], onPinPress: jest.fn() });
  expect(mockRenderSource.mock.calls).toEqual([['position']]);
});

it('reports the nearest of the pins in the hitbox', async () => {
  const onPinPress = jest.fn();
  await renderMap({ onPinPress });
  await fireEventAsync.press(screen.getByTestId('pins'), {
    coordinates: PRESS_COORDINATES,
    features: [
      createPoint([-7.51, 42.8], { pinId: 'far', kind: 'food' }),
      createPoint([-7.501, 42.8], { pinId: 'near', kind: 'food' }),
    ],
  });
  expect(onPinPress).toHaveBeenCalledWith('near');
});

it('zooms in on a pressed cluster', async () => {
  await renderMap();
  await fireEventAsync.press(screen.getByTestId('pins'), {
    coordinates: PRESS_COORDINATES,
    features: [createPoint([-7.5, 42.8], { cluster_id: 1, point_count: 3 })],
  });
  expect(mockSetCamera.mock.lastCall).toMatchObject([
    { centerCoordinate: [-7.5, 42.8], zoomLevel: 12 },
  ]);
});
