import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Row } from './Layout';

const BottomInsetContext = createContext(0);

interface ScreenProps {
  header?: ReactNode;
  /** A row pinned to the bottom and above the keyboard, such as `<Button grow />`. */
  footer?: ReactNode;
  /** A `ScreenScroll`, a list with `useScreenContentStyle`, or a map. */
  children: ReactNode;
}

/** The frame of every screen. It keeps its content clear of the home bar and the keyboard. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(TabBarLayoutContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header}
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <View style={styles.body}>{children}</View>
      </BottomInsetContext>
      {footer && (
        <Row align="stretch" style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
          {footer}
        </Row>
      )}
    </KeyboardAvoidingView>
  );
}

/** Returns the `contentContainerStyle` for a list rendered by a child of `Screen`. */
export function useScreenContentStyle(): ViewStyle {
  return { padding: SPACING.lg, paddingBottom: useContext(BottomInsetContext) + SPACING.lg };
}

export function ScreenScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().scrollContent, useScreenContentStyle()]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
