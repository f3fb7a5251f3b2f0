import { PLACE_TYPES, type Place } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Icon, Row, Touchable } from '../Common';
import { PLACE_TYPE_STYLES } from './placeTypeStyles';

interface PlaceTypePickerProps {
  selectedType: Place['type'];
  onChange: (type: Place['type']) => void;
}

export function PlaceTypePicker({ selectedType, onChange }: PlaceTypePickerProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('form.type')} align="stretch">
      {PLACE_TYPES.map((type) => {
        const isSelected = type === selectedType;
        const color = isSelected ? 'primaryText' : 'textMuted';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={PLACE_TYPE_STYLES[type].icon} size={22} color={color} />
            <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`placeType.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
