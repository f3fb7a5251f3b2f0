import { MAP_COLORS, type StageLog } from '@vieira/core';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Pill } from '../Common';
import { getTrackOutline } from './getTrackOutline';
import { TrackSketch } from './TrackSketch';

const HEIGHT = 104;
const GRID_STEP = 26;
const GRID_WIDTH = 1000;
const GRID_PATH = [
  ...range(GRID_STEP, GRID_WIDTH, GRID_STEP).map((x) => `M${x} 0V${HEIGHT}`),
  ...range(GRID_STEP, HEIGHT, GRID_STEP).map((y) => `M0 ${y}H${GRID_WIDTH}`),
].join('');

/** A drawing of a stage's track. A native map in every row would be too costly to scroll. */
export function TrackPreview({ stageLog }: { stageLog: StageLog }) {
  const { t } = useTranslation('journal');
  const { colors } = useTheme();
  const styles = useStyles();
  const segments = getTrackOutline(stageLog);
  if (segments.length === 0) return null;
  return (
    <View style={styles.preview}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={GRID_PATH} stroke={colors.success} strokeOpacity={0.1} />
      </Svg>
      <TrackSketch segments={segments} color={MAP_COLORS.walked} casingColor={MAP_COLORS.casing} />
      <View style={styles.badge}>
        <Pill tone="surface" icon="expand" label={t('days.map')} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: { margin: SPACING.xs },
  preview: {
    height: HEIGHT,
    alignItems: 'flex-end',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.successTint,
    overflow: 'hidden',
  },
}));
