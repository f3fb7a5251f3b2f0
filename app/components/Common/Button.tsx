import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_TONES = {
  primary: TONES.solid,
  tonal: TONES.primary,
  danger: TONES.danger,
  text: { foreground: 'primaryText', background: null },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_TONES;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row with its siblings. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  grow = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_TONES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        grow && styles.grow,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 16 : 20} color={foreground} />}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
