import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, style }: { height: number; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.border;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ height, backgroundColor, borderRadius: RADIUS.card }, style, pulseStyle]}
    />
  );
}
