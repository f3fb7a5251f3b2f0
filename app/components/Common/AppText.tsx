import { Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type ColorName,
  type TextVariant,
} from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives digits equal widths, so that a live figure does not jitter. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
