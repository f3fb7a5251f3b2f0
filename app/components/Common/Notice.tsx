import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES, type Tone } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Spans the screen under a header, without rounded corners. */
  isBanner?: boolean;
}

export function Notice({ message, title, tone = 'info', icon, action, isBanner }: NoticeProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[isBanner ? styles.banner : styles.card, { backgroundColor }]}
    >
      <Icon
        name={icon ?? (isProblem ? 'alert-circle' : 'information-circle')}
        size={18}
        color={foreground}
      />
      <Column gap="none" fill>
        {title ? (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={foreground}>
              {action.label}
            </AppText>
            <Icon name="arrow-forward" size={14} color={foreground} />
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

/** A banner that shows only while the phone is offline. */
export function OfflineBanner({ message }: { message: string }) {
  if (useIsOnline()) return null;
  return <Notice isBanner tone="warning" icon="cloud-offline" message={message} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.tile },
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.xs,
    marginBottom: -10,
  },
});
