import { getPointAtKm, type RouteLine, type Stage } from '@vieira/core';
import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AppText, Column, ElevationChart, Icon, Row } from '../Common';
import { DistanceAxis } from './DistanceAxis';

const CHART_HEIGHT = 80;
/** A touch that first moves this far vertically scrolls the screen instead. */
const DRAG_THRESHOLD = 8;
const ACCESSIBLE_STEP_KM = 1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StageProfileProps {
  line: RouteLine;
  stage: Stage;
  /** The selected position along the route, or null before the first touch. */
  cursorKm: number | null;
  onCursorChange: (kmAlong: number) => void;
}

/** An elevation chart on which a drag, a tap or a screen reader's swipe selects a position. */
export function StageProfile({ line, stage, cursorKm, onCursorChange }: StageProfileProps) {
  const { t } = useTranslation('routes');
  const { formatNumber, formatMeters } = useFormatter();
  const { width, onLayout } = useLayoutSize();
  const { startKm, endKm } = stage;
  const offsetKm = (cursorKm ?? startKm) - startKm;
  const [, , , elevationM] = getPointAtKm(line, startKm + offsetKm);
  const chart = (
    <ElevationChart
      line={line}
      startKm={startKm}
      endKm={endKm}
      height={CHART_HEIGHT}
      markerKm={cursorKm}
    />
  );
  if (elevationM === null) return chart;

  const reading = t('profile.reading', {
    km: formatNumber(offsetKm, 1),
    elevation: formatMeters(elevationM),
  });
  const selectOffset = (km: number) => onCursorChange(clamp(startKm + km, startKm, endKm));
  const selectTouch = ({ x }: { x: number }) => selectOffset((x / width) * stage.km);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectTouch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectTouch);

  return (
    <Column gap="xs">
      <Row gap="xs" justify="center" style={styles.reading}>
        {cursorKm === null ? (
          <>
            <Icon name="swap-horizontal" size={13} color="textMuted" />
            <AppText variant="small" color="textMuted">
              {t('profile.hint')}
            </AppText>
          </>
        ) : (
          <AppText isTabular variant="label" color="info">
            {reading}
          </AppText>
        )}
      </Row>
      <View onLayout={onLayout}>
        {chart}
        <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t('profile.label')}
            aria-valuemin={0}
            aria-valuemax={Math.ceil(stage.km)}
            aria-valuenow={Math.round(offsetKm)}
            aria-valuetext={reading}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              selectOffset(offsetKm + (actionName === 'increment' ? 1 : -1) * ACCESSIBLE_STEP_KM)
            }
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
      </View>
      <DistanceAxis lengthKm={stage.km} />
    </Column>
  );
}

const styles = StyleSheet.create({ reading: { minHeight: 20 } });
