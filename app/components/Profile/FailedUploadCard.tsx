import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import {
  discardUploads,
  retryUploads,
  type UploadGroup,
} from '../../controllers/profile/pendingUploads';
import type { Session } from '../../controllers/session/Session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button, Card, ConfirmSheet, Notice, Row } from '../Common';
import { UploadGroupRow } from './UploadGroupRow';

export function FailedUploadCard({ session, group }: { session: Session; group: UploadGroup }) {
  const { t } = useTranslation(['profile', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useAsyncAction(() => retryUploads(session, group));
  const name = t(`uploads.category.${group.category}`);

  return (
    <Card style={styles.card}>
      <UploadGroupRow hasFailed group={group} />
      <Row align="stretch">
        <Button
          grow
          isCompact
          variant="danger"
          label={t('common:discard')}
          accessibilityLabel={t('uploads.discardGroup', { name })}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          grow
          isCompact
          label={t('common:retry')}
          accessibilityLabel={t('uploads.retryGroup', { name })}
          isBusy={retry.isRunning}
          onPress={retry.run}
        />
      </Row>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('uploads.discardTitle', { count: group.itemCount })}
        message={t('uploads.discardMessage')}
        confirmLabel={t('common:discard')}
        onConfirm={() => discardUploads(session, group)}
      >
        <UploadGroupRow hasFailed group={group} />
        {group.category === 'walks' && (
          <Notice tone="warning" message={t('uploads.discardWalkWarning')} />
        )}
      </ConfirmSheet>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingTop: SPACING.xs } });
