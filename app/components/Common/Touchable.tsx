import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: it shrinks and dims while pressed. */
export function Touchable({ style, disabled, onPress, ...pressableProps }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - pressProgress.get() * 0.2,
    transform: [{ scale: 1 - pressProgress.get() * 0.025 }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 80 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      style={[style, pressStyle]}
    />
  );
}
