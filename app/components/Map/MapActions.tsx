import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Column, IconButton, Pill, Row } from '../Common';

/** Mapbox's logo and attribution occupy this height in the bottom corners. */
const ATTRIBUTION_HEIGHT = 36;

interface MapActionsProps {
  hasLongPressHint: boolean;
  isLocating: boolean;
  onShowRoute: () => void;
  onShowPosition: () => void;
  onAddPlace: () => void;
}

export function MapActions({
  hasLongPressHint,
  isLocating,
  onShowRoute,
  onShowPosition,
  onAddPlace,
}: MapActionsProps) {
  const { t } = useTranslation('map');
  return (
    <Row align="flex-end" style={styles.container}>
      <Row fill style={styles.hint}>
        {isLocating && <Pill tone="surface" icon="locate" label={t('locating')} />}
        {hasLongPressHint && !isLocating && (
          <Pill tone="surface" icon="finger-print" label={t('longPressHint')} />
        )}
      </Row>
      <Column>
        <IconButton
          tone="surface"
          icon="scan-outline"
          label={t('showRoute')}
          onPress={onShowRoute}
        />
        <IconButton
          tone="surface"
          icon="navigate"
          label={t('showPosition')}
          onPress={onShowPosition}
        />
        <IconButton tone="solid" icon="add" label={t('form.addHere')} onPress={onAddPlace} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: ATTRIBUTION_HEIGHT + SPACING.xs,
    pointerEvents: 'box-none',
  },
  hint: { pointerEvents: 'none' },
});
