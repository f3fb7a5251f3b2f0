import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useRuntime';
import { AppText, Icon, Row } from '../Common';

/** The state of a message that is still in the sync queue. */
export function DeliveryStatus({ hasFailed }: { hasFailed: boolean }) {
  const { t } = useTranslation(['connections', 'common']);
  const pendingKey = useIsOnline() ? 'message.sending' : 'common:sync.waitingForSignal';
  const color = hasFailed ? 'danger' : 'textMuted';
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon name={hasFailed ? 'alert-circle' : 'time-outline'} size={13} color={color} />
      <AppText variant="small" color={color}>
        {t(hasFailed ? 'message.failed' : pendingKey)}
      </AppText>
    </Row>
  );
}
