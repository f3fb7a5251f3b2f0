import {
  DARK_COLORS,
  getBounds,
  LIGHT_COLORS,
  MAP_COLORS,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '@vieira/core';
import { memo } from 'react';
import { StyleSheet, Text, useColorScheme, View } from 'react-native';
import Svg, { G, Polyline } from 'react-native-svg';

import { NO_INSETS } from '../../../app/services/map/cameraTarget';
import type { MapLine, MapViewProps } from '../../../app/services/map/MapView';

const DRAWING_SIZE = 320;
const DRAWING_MARGIN = 16;

const LineDrawing = memo(function LineDrawing({ lines = [] }: { lines?: readonly MapLine[] }) {
  const [west, south, east, north] = getBounds(lines.flatMap((line) => line.coordinates));
  const lonScale = Math.cos(south * RADIANS_PER_DEGREE);
  const scale = DRAWING_SIZE / Math.max((east - west) * lonScale, north - south);
  // Fewer than 2 distinct points have no extent to scale.
  if (!Number.isFinite(scale) || scale <= 0) return null;

  const projectPoint = ([lon, lat]: Coordinates): [x: number, y: number] => [
    DRAWING_MARGIN + (lon - west) * lonScale * scale,
    DRAWING_MARGIN + (north - lat) * scale,
  ];
  const [right, bottom] = projectPoint([east, south]);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${right + DRAWING_MARGIN} ${bottom + DRAWING_MARGIN}`}
    >
      {lines.map(({ id, style, coordinates }) => {
        const points = coordinates.flatMap(projectPoint).join(' ');
        return (
          <G key={id} strokeLinecap="round" strokeLinejoin="round">
            <Polyline points={points} fill="none" stroke={MAP_COLORS.casing} strokeWidth={7} />
            <Polyline points={points} fill="none" stroke={MAP_COLORS[style]} strokeWidth={4} />
          </G>
        );
      })}
    </Svg>
  );
});

/** Replaces Mapbox in a development build that has no access token. */
export function MissingTokenMapView({
  accessibilityLabel,
  insets = NO_INSETS,
  lines,
}: MapViewProps) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: colors.successTint,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View accessible role="img" aria-label={accessibilityLabel} style={styles.drawing}>
        <LineDrawing lines={lines} />
      </View>
      <Text style={[styles.notice, { color: colors.text }]}>
        No basemap: EXPO_PUBLIC_MAPBOX_TOKEN is not set.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1 },
  notice: { padding: 8, fontSize: 12, textAlign: 'center' },
});
