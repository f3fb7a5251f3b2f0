import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Row } from './Layout';

const TOAST_ICONS = { success: 'checkmark', info: 'information', danger: 'alert' } as const;
const TOAST_DURATIONS_MS = { success: 2500, info: 5000, danger: 6000 };

export function ToastHost() {
  const { toastStore } = useRuntime();
  const toast = useStore(toastStore, (state) => state.toast);
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sm;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const hideToast = () => toastStore.setState({ toast: null });
    const timer = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  if (!toast) return null;
  return (
    <Row role="status" gap="md" style={[styles.toast, { top }]}>
      <IconTile icon={TOAST_ICONS[toast.tone]} tone={toast.tone} size={32} />
      <AppText variant="label" color="onPrimary">
        {toast.message}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
}));
