import { UNLIMITED_PRODUCT_ID } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { StoreProduct } from '../../services/billing/Billing';
import { AppText, Column, Icon, Touchable } from '../Common';

interface OfferOptionProps {
  product: StoreProduct;
  isSelected: boolean;
  onPress: () => void;
}

export function OfferOption({ product, isSelected, onPress }: OfferOptionProps) {
  const { t } = useTranslation('purchases');
  const styles = useStyles();
  const kind = product.productId === UNLIMITED_PRODUCT_ID ? 'unlimited' : 'route';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primaryText' : 'textMuted'}
      />
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{t(`offer.${kind}`)}</AppText>
        <AppText variant="small" color="textMuted">
          {t(`offer.${kind}Detail`)}
        </AppText>
      </Column>
      <AppText variant="section" color={isSelected ? 'primaryText' : 'text'}>
        {product.displayPrice}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
