import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A static label. Put it in a `Row` to keep it at its natural width. */
export function Pill({ label, icon, tone = 'primary' }: PillProps) {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: useTheme().colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="smallStrong" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
