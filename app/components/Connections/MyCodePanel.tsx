import { CONNECT_TOKEN_LIFETIME_MS, LIGHT_COLORS, type Connection } from '@vieira/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useStore } from 'zustand';
import { RADIUS, SPACING } from '../../constants/theme';
import type { Session } from '../../controllers/session/Session';
import { useConnectCode } from '../../hooks/connections/useConnectCode';
import { useConversations } from '../../hooks/connections/useConversations';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AppText, EmptyState, GradientCard, Pill } from '../Common';
import { formatStopwatch } from '../Walk/formatStopwatch';

const QUIET_ZONE = 20;

export interface ConnectPanelProps {
  session: Session;
  onConnected: (connection: Connection) => void;
}

/** Dark on white in both themes, because some cameras cannot read an inverted code. */
function CodeImage({ text }: { text: string | null }) {
  const { t } = useTranslation('connections');
  const { width, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.codeFrame}>
      {text !== null && width > 0 ? (
        <View accessible role="img" aria-label={t('code.label')} style={{ padding: QUIET_ZONE }}>
          <QRCode
            value={text}
            size={Math.floor(width) - 2 * QUIET_ZONE}
            color={LIGHT_COLORS.text}
            backgroundColor={LIGHT_COLORS.surface}
          />
        </View>
      ) : (
        <ActivityIndicator aria-hidden size="large" color={LIGHT_COLORS.primary} />
      )}
    </View>
  );
}

export function MyCodePanel({ session, onConnected }: ConnectPanelProps) {
  const { t } = useTranslation(['connections', 'common']);
  const { displayName } = useStore(session.userStore);
  const { code, remainingMs, failure, retry } = useConnectCode(session);
  const validText = code && remainingMs > 0 ? code.text : null;

  const remainingTime = formatStopwatch(Math.min(remainingMs, CONNECT_TOKEN_LIFETIME_MS));
  const newConnection = useConversations().find(
    ({ createdAt }) => code && createdAt >= code.createdAt,
  );
  useEffect(() => {
    if (newConnection) onConnected(newConnection);
  }, [newConnection, onConnected]);

  if (validText === null && failure === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('code.offlineTitle')}
        message={t('code.offlineMessage')}
      />
    );
  }
  if (validText === null && failure) {
    return (
      <EmptyState
        icon="qr-code"
        title={t('code.failedTitle')}
        message={t(`common:failure.${failure}`)}
        action={{ label: t('common:retry'), icon: 'refresh', onPress: retry }}
      />
    );
  }
  return (
    <>
      <GradientCard gradient="dusk" style={styles.card}>
        <AppText variant="title" color="onPrimary" align="center">
          {displayName}
        </AppText>
        <View style={styles.codeContainer}>
          <CodeImage text={validText} />
        </View>
        <Pill
          icon="time"
          tone="overlay"
          label={
            validText === null ? t('code.creating') : t('code.countdown', { time: remainingTime })
          }
        />
      </GradientCard>
      <AppText color="textMuted" align="center" style={styles.instruction}>
        {t('code.instruction')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.cover },
  // On one view, Yoga would apply `aspectRatio` to the width before `maxWidth`.
  codeContainer: { width: '100%', maxWidth: 264 },
  codeFrame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cover,
    backgroundColor: LIGHT_COLORS.surface,
  },
  instruction: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
