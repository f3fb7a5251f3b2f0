import { MAP_COLORS } from '@vieira/core';
import { clamp } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { createProfileScale, sampleProfile } from './elevationProfile';
import { ProfileShape, type LineSection } from './ElevationSparkline';
import { Notice } from './Notice';

const INTERVAL_COUNT = 160;
const MARKER_RADIUS = 6;

interface ElevationChartProps extends LineSection {
  height?: number;
  /** Draws a dot on the profile. */
  markerKm?: number | null;
  /** Draws the part after `markerKm` in the colour of the remaining route. */
  showsProgress?: boolean;
}

export function ElevationChart(props: ElevationChartProps) {
  const { line, startKm, endKm, height = 72, markerKm = null, showsProgress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatKm, formatMeters } = useFormatter();
  const { width, onLayout } = useLayoutSize();
  const samples = useMemo(
    () => sampleProfile(line, startKm, endKm, INTERVAL_COUNT),
    [line, startKm, endKm],
  );
  if (samples.length === 0) return <Notice tone="neutral" message={t('elevation.unavailable')} />;

  const scale = createProfileScale(samples, width, height);
  const clampedKm = markerKm === null ? null : clamp(markerKm, startKm, endKm);
  const [marker] = clampedKm === null ? [] : sampleProfile(line, clampedKm, clampedKm, 1);
  const split = showsProgress ? marker : undefined;
  const walkedSamples = split ? [...samples.filter(({ km }) => km < split.km), split] : samples;
  const remainingSamples = split ? [split, ...samples.filter(({ km }) => km > split.km)] : [];
  const elevations = samples.map((sample) => sample.elevationM);
  const summary = t('elevation.summary', {
    distance: formatKm(endKm - startKm),
    lowest: formatMeters(Math.min(...elevations)),
    highest: formatMeters(Math.max(...elevations)),
  });

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      <Svg width={width} height={height}>
        <ProfileShape samples={remainingSamples} scale={scale} color={MAP_COLORS.remaining} />
        <ProfileShape samples={walkedSamples} scale={scale} color={MAP_COLORS.walked} />
        {marker && (
          <>
            <Line
              x1={scale.getX(marker.km)}
              x2={scale.getX(marker.km)}
              y1={scale.getY(marker.elevationM)}
              y2={height}
              stroke={MAP_COLORS.position}
              strokeDasharray="2 3"
            />
            <Circle
              cx={clamp(scale.getX(marker.km), MARKER_RADIUS, width - MARKER_RADIUS)}
              cy={scale.getY(marker.elevationM)}
              r={MARKER_RADIUS}
              fill={MAP_COLORS.position}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
    </View>
  );
}
