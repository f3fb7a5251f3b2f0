import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Darkens its parent towards the bottom, so that white text is legible on any cover. */
export function CoverScrim() {
  const { scrim } = useTheme().colors;
  return (
    <LinearGradient
      colors={['transparent', scrim]}
      locations={[0, 0.55]}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

const styles = StyleSheet.create({ scrim: { opacity: 0.85, pointerEvents: 'none' } });
