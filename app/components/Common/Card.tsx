import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
