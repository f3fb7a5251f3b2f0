import { GRADIENTS } from '@vieira/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

/** Below this window height the illustration shrinks, so that the action stays in view. */
const COMPACT_WINDOW_HEIGHT = 700;

export interface EmptyStateProps {
  icon: IconName;
  /** Two small icons beside the main one. */
  accentIcons?: readonly [IconName, IconName];
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An illustration, one sentence and one action, for empty, error and permission states. */
export function EmptyState({
  icon,
  accentIcons,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <View style={[styles.circle, styles.halo, isCompact && styles.compactHalo]}>
        <LinearGradient
          colors={GRADIENTS.primary}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.circle, styles.mainIcon]}
        >
          <Icon name={icon} size={42} color="onPrimary" />
        </LinearGradient>
        {accentIcons && (
          <>
            <View style={[styles.circle, styles.accent, styles.upperAccent]}>
              <Icon name={accentIcons[0]} color="info" />
            </View>
            <View style={[styles.circle, styles.accent, styles.lowerAccent]}>
              <Icon name={accentIcons[1]} color="warning" />
            </View>
          </>
        )}
      </View>
      <AppText role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  halo: { width: 148, height: 148, marginBottom: SPACING.md, backgroundColor: colors.primaryTint },
  compactHalo: { transform: [{ scale: 0.6 }], marginTop: -40, marginBottom: -30 },
  mainIcon: { width: 92, height: 92 },
  accent: {
    position: 'absolute',
    width: 44,
    height: 44,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  upperAccent: { top: 6, right: -8 },
  lowerAccent: { bottom: 6, left: -8 },
  text: { width: '100%', maxWidth: 320 },
  action: { maxWidth: '100%', marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
}));
