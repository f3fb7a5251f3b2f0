import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, icon, isSelected, onPress }: FilterChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textMuted';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Icon name={icon} size={15} color={color} />
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
