import { GRADIENTS } from '@vieira/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

interface GradientCardProps {
  gradient: keyof typeof GRADIENTS;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A coloured card for `onPrimary` content. */
export function GradientCard({ gradient, children, style }: GradientCardProps) {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -28,
    right: -28,
    width: 96,
    height: 96,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onPrimary,
    opacity: 0.14,
  },
}));
