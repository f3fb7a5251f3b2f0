import { Pressable, StyleSheet, View } from 'react-native';

import type { MapView, MapViewProps } from '../../app/services/map/MapView';

/**
 * The element with the test id `map` carries every prop, so a test can read `props.camera` or call
 * `fireEvent(map, 'longPress', [lon, lat])`; likewise `press` and `gesture`.
 * Pins are buttons named `<kind> pin <id>`, and markers are buttons named `marker <label or id>`.
 */
export const TestMapView: MapView = function TestMapView(props: MapViewProps) {
  return (
    <View {...props} testID="map" style={StyleSheet.absoluteFill}>
      {props.lines?.map((line) => (
        <View key={line.id} testID={`map-line-${line.style}`} />
      ))}
      {props.markers?.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={`marker ${marker.label ?? marker.id}`}
          aria-selected={marker.isHighlighted}
          onPress={() => props.onMarkerPress?.(marker.id)}
        />
      ))}
      {props.pins?.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={`${pin.kind} pin ${pin.id}`}
          aria-selected={pin.isHighlighted}
          onPress={() => props.onPinPress?.(pin.id)}
        />
      ))}
      {props.position && <View testID="map-position" />}
    </View>
  );
};
