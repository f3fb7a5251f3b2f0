import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        tone !== 'plain' && { backgroundColor: colors[TONES[tone].background] },
        tone === 'surface' && styles.floating,
      ]}
    >
      <Icon name={icon} size={21} color={tone === 'plain' ? 'textMuted' : TONES[tone].foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  floating: { boxShadow: SHADOWS.floating },
});
