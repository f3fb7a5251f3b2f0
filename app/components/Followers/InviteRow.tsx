import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { InviteSummary } from '../../hooks/followers/useInvites';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { AppText, Avatar, Column, Icon, Pill, Row, Touchable } from '../Common';

const STATE_PILLS = {
  revocationPending: { icon: 'time', tone: 'warning' },
  revocationFailed: { icon: 'alert-circle', tone: 'danger' },
  revoked: { icon: 'ban', tone: 'neutral' },
} as const;

export function InviteRow({ invite, onPress }: { invite: InviteSummary; onPress: () => void }) {
  const { t } = useTranslation('followers');
  const { formatAge } = useFormatter();
  const now = useNow();
  const { label, state, lastOpenedAt, messageCount } = invite;
  const openedText =
    lastOpenedAt === null
      ? t('invite.notOpened')
      : t('invite.opened', { age: formatAge(lastOpenedAt, now) });
  const isRevocationQueued = state === 'revocationPending' || state === 'revocationFailed';

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar name={label} />
      <Column gap="none" fill>
        <AppText variant="bodyStrong" color={state === 'revoked' ? 'textMuted' : 'text'}>
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {isRevocationQueued
            ? t('invite.stillWorks')
            : `${openedText} · ${t('invite.messages', { count: messageCount })}`}
        </AppText>
        {state !== 'active' && (
          <Row style={styles.state}>
            <Pill {...STATE_PILLS[state]} label={t(`invite.${state}`)} />
          </Row>
        )}
      </Column>
      <Icon name="ellipsis-horizontal" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  state: { paddingTop: SPACING.xs },
});
