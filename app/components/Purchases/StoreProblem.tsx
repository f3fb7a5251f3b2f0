import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/theme';
import type { StoreStatus } from '../../hooks/purchases/useStoreProducts';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Button, Column, IconTile } from '../Common';

const ICONS = {
  offline: 'cloud-offline',
  unavailable: 'storefront',
  failed: 'alert-circle',
} as const;

/** Explains why there are no prices. Renders nothing while they are loading or ready. */
export function StoreProblem({ status, onRetry }: { status: StoreStatus; onRetry: () => void }) {
  const { t } = useTranslation(['purchases', 'common']);
  const styles = useStyles();
  if (status === 'loading' || status === 'ready') return null;
  return (
    <Column gap="sm" align="center" style={styles.panel}>
      <IconTile icon={ICONS[status]} tone="warning" />
      <AppText variant="bodyStrong" align="center">
        {t(`store.${status}.title`)}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {t(`store.${status}.message`)}
      </AppText>
      {status === 'failed' && (
        <Button isCompact variant="tonal" label={t('common:retry')} onPress={onRetry} />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
