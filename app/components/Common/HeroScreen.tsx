import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Screen } from './Screen';

const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

export interface HeroScreenHandle {
  /** Scrolls the child at `offsetY` within the sheet to just under the top bar. */
  scrollToContent: (offsetY: number) => void;
}

interface HeroScreenProps {
  ref?: Ref<HeroScreenHandle>;
  /** Fills the hero area, whose bottom `RADIUS.cover` points are under the sheet. */
  hero: ReactNode;
  heroKind: 'image' | 'map';
  /** Height below the status bar. */
  heroHeight?: number;
  /** Shown in the top bar once the hero has scrolled away. */
  title: string;
  action?: { icon: IconName; label: string; onPress: () => void };
  footer?: ReactNode;
  children: ReactNode;
}

/** A cover, photo or map under a rounded sheet. The hero collapses into a top bar on scroll. */
export function HeroScreen({ ref, ...props }: HeroScreenProps) {
  const { hero, heroKind, heroHeight = 232, title, action, footer, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const collapseOffset = heroHeight - BAR_HEIGHT - RADIUS.cover;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  useImperativeHandle(ref, () => ({
    scrollToContent: (offsetY) =>
      scrollRef.current?.scrollTo({ y: collapseOffset + offsetY - SPACING.md }),
  }));
  useAnimatedReaction(
    () => scrollOffset.get() > collapseOffset,
    (isPastHero, wasPastHero) => {
      if (isPastHero !== Boolean(wasPastHero)) scheduleOnRN(setIsCollapsed, isPastHero);
    },
  );
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(scrollOffset.get(), heroHeight) / 2 }],
  }));
  const barStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: 120 }),
  }));

  const heroTone = heroKind === 'image' ? 'overlay' : 'surface';
  const tone = isCollapsed ? 'primary' : heroTone;
  return (
    <Screen footer={footer}>
      {isFocused && tone === 'overlay' && <StatusBar style="light" />}
      <Row gap="md" style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.barSurface, barStyle]} />
        <IconButton
          icon="arrow-back"
          tone={tone}
          label={t('back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.barTitle}>
          {isCollapsed && (
            <AppText variant="section" numberOfLines={1}>
              {title}
            </AppText>
          )}
        </View>
        {action && <IconButton {...action} tone={tone} />}
      </Row>
      <Animated.ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardDismissMode="on-drag"
        bounces={false}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <Animated.View style={[{ height: heroHeight + insets.top }, parallaxStyle]}>
          {hero}
        </Animated.View>
        <Column style={[styles.sheet, !footer && { paddingBottom: insets.bottom + SPACING.lg }]}>
          {children}
        </Column>
      </Animated.ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  barSurface: { backgroundColor: colors.surface, boxShadow: SHADOWS.card, pointerEvents: 'none' },
  barTitle: { flex: 1, pointerEvents: 'none' },
  scrollContent: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    marginTop: -RADIUS.cover,
    padding: SPACING.lg,
    paddingTop: 20,
    borderTopLeftRadius: RADIUS.cover,
    borderTopRightRadius: RADIUS.cover,
    backgroundColor: colors.background,
  },
}));
