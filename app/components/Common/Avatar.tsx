import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

const AVATAR_TONES = [TONES.primary, TONES.info, TONES.warning, TONES.success];

/** A person's initial on a colour derived from their name. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const characters = Array.from(name);
  const toneIndex = sumBy(characters, (character) => character.charCodeAt(0)) % AVATAR_TONES.length;
  const { foreground, background } = AVATAR_TONES[toneIndex] ?? TONES.primary;
  const backgroundColor = useTheme().colors[background];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="bodyStrong"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {characters[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
