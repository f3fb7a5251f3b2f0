import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { DiscardPrompt } from './DiscardPrompt';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export const SHEET_ANIMATION_MS = 220;
const ANIMATION = { duration: SHEET_ANIMATION_MS };

export const IsInSheetContext = createContext(false);

export interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Asks before closing, because typed text would be lost. */
  hasUnsavedInput?: boolean;
  /** Leaves the screen behind undimmed, for a sheet about something on a map. */
  isBackdropClear?: boolean;
  /** Reports the size of the content. */
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

/** The library's own background has an untranslated accessibility label. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

export function SheetPanel(props: SheetPanelProps) {
  const { isOpen, onClose, title, subtitle, hasUnsavedInput, isBackdropClear, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const animatedIndex = useSharedValue(-1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: (animatedIndex.get() + 1) * 0.75 }));

  function requestClose(): void {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      const sheet = sheetRef.current;
      sheet?.close();
      return () => sheet?.expand();
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      accessibilityViewIsModal={isOpen}
      aria-hidden={!isOpen}
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={requestClose}
        style={[StyleSheet.absoluteFill, !isBackdropClear && styles.backdrop, fadeStyle]}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        topInset={insets.top + SPACING.lg}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={!hasUnsavedInput}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundComponent={SheetBackground}
        backgroundStyle={styles.background}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            onLayout={props.onLayout}
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <View style={styles.handle} />
            <Row align="flex-start" style={styles.header}>
              <Column gap="none" fill style={styles.titles}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="caption" color="textMuted">
                    {subtitle}
                  </AppText>
                ) : null}
              </Column>
              <IconButton icon="close" tone="plain" label={t('close')} onPress={requestClose} />
            </Row>
            {isConfirmingDiscard && (
              <DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
            )}
            <IsInSheetContext value>{children}</IsInSheetContext>
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.cover,
    borderTopRightRadius: RADIUS.cover,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  header: { marginTop: -SPACING.sm, marginRight: -SPACING.sm },
  titles: { paddingTop: SPACING.sm },
}));
