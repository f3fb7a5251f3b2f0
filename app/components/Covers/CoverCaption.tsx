import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface CoverCaptionProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Darkens the bottom of a cover, so that `onPrimary` text is legible on any photo. */
export function CoverCaption({ children, style }: CoverCaptionProps) {
  const { scrim } = useTheme().colors;
  return (
    <LinearGradient
      colors={['transparent', scrim]}
      locations={[0, 0.5]}
      style={[styles.caption, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: 'auto', padding: SPACING.lg, paddingTop: SPACING.xxl },
});
