import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SHADOWS, SPACING } from '../../constants/theme';
import type { Session } from '../../controllers/session/Session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Button, Column, Row } from '../Common';
import { DeliveryStatus } from './DeliveryStatus';
import type { MessageRow } from './messageRows';

function FailedMessageActions({ session, queueKey }: { session: Session; queueKey: string }) {
  const { t } = useTranslation();
  const retry = useAsyncAction(() => session.queue.retryOperation(queueKey));
  const removal = useAsyncAction(() => session.queue.removeOperation(queueKey));
  return (
    <Row wrap justify="flex-end">
      <Button isCompact variant="text" label={t('discard')} onPress={removal.run} />
      <Button isCompact variant="tonal" icon="refresh" label={t('retry')} onPress={retry.run} />
    </Row>
  );
}

interface MessageBubbleProps {
  session: Session;
  row: MessageRow;
  otherName: string;
}

export function MessageBubble({
  session,
  row: { message, isGroupEnd },
  otherName,
}: MessageBubbleProps) {
  const { t } = useTranslation('connections');
  const { formatTime } = useFormatter();
  const styles = useStyles();
  const { text } = message;
  const isQueued = 'queueKey' in message;
  const isOwn = isQueued || message.senderId === session.userId;

  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <AppText
          selectable
          aria-label={isOwn ? t('list.ownMessage', { text }) : `${otherName}: ${text}`}
          color={isOwn ? 'onPrimary' : 'text'}
        >
          {text}
        </AppText>
      </View>
      {isGroupEnd && (
        <View style={styles.status}>
          {isQueued ? (
            <DeliveryStatus hasFailed={message.hasFailed} />
          ) : (
            <AppText variant="small" color="textMuted">
              {formatTime(message.sentAt)}
            </AppText>
          )}
        </View>
      )}
      {isQueued && message.hasFailed && (
        <FailedMessageActions session={session} queueKey={message.queueKey} />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: 20 },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.primary },
  otherBubble: {
    borderBottomLeftRadius: 6,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  status: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
}));
