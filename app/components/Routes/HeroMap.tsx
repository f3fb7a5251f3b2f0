import { isLineIllustrative, type Route } from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import type { MapViewProps } from '../../services/map/MapView';
import { MapCanvas, Pill, Row } from '../Common';

/** The map of a `HeroScreen`. It states when a catalog route's line is not for navigation. */
export function HeroMap({ route, ...mapProps }: MapViewProps & { route: Route }) {
  const { t } = useTranslation('routes');
  const top = useSafeAreaInsets().top + SPACING.sm;
  const insets = useMemo(() => ({ top: top + SPACING.xxl, bottom: RADIUS.cover }), [top]);
  return (
    <>
      <MapCanvas {...mapProps} insets={insets} />
      {isLineIllustrative(route) && (
        <Row justify="flex-end" style={[styles.disclaimer, { top }]}>
          <Pill tone="surface" icon="information-circle" label={t('stage.notForNavigation')} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: {
    position: 'absolute',
    left: SPACING.lg + MIN_TOUCH_SIZE + SPACING.sm,
    right: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
    pointerEvents: 'none',
  },
});
