import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { ATTRIBUTION_HEIGHT } from '../../services/map/MapView';
import { Button, Column, IconButton, Pill, Row } from '../Common';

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
    <Column gap="sm" style={styles.container}>
      <Row style={styles.hint}>
        {isLocating && <Pill tone="surface" icon="locate" label={t('locating')} />}
        {hasLongPressHint && !isLocating && (
          <Pill tone="surface" icon="finger-print" label={t('longPressHint')} />
        )}
      </Row>
      <Row style={styles.buttons}>
        <Button
          isCompact
          icon="add"
          label={t('form.addHere')}
          onPress={onAddPlace}
          style={styles.addButton}
        />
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
      </Row>
    </Column>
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
  buttons: { pointerEvents: 'box-none' },
  addButton: {
    flexShrink: 1,
    marginRight: 'auto',
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.round,
    boxShadow: SHADOWS.floating,
  },
});
