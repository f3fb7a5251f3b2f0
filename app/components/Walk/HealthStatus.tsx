import type { StageLog } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { getHealthAttemptStore, saveToHealthStore } from '../../controllers/walk/saveToHealthStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useRuntime';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { Button, Column, Notice, Pill, Row } from '../Common';

/** Says whether a stage is in the phone's health store, and offers a retry if it is not. */
export function HealthStatus({ stageLog }: { stageLog: StageLog }) {
  const { t } = useTranslation(['walk', 'common']);
  const { name, openSettings } = useServices().healthStore;
  const session = useSession();
  const attempt = useSessionStore(getHealthAttemptStore, (attempts) => attempts[stageLog.id]);
  const retry = useAsyncAction(() => session && saveToHealthStore(session, stageLog.id));
  const settings = useAsyncAction(openSettings);
  const status = stageLog.healthSaved ? 'saved' : (attempt ?? 'failed');
  const message = t(`health.${status}`, { name });

  if (status === 'saved' || status === 'saving') {
    return (
      <Row>
        <Pill icon="fitness" tone={status === 'saved' ? 'success' : 'neutral'} label={message} />
      </Row>
    );
  }
  return (
    <Column gap="sm">
      <Notice
        tone="warning"
        icon="fitness"
        title={t('health.notSaved', { name })}
        message={message}
      />
      <Row wrap>
        <Button
          grow
          isCompact
          variant="tonal"
          icon="refresh"
          label={t('common:retry')}
          onPress={retry.run}
        />
        {(status === 'denied' || status === 'partial') && (
          <Button
            grow
            isCompact
            variant="tonal"
            icon="settings-outline"
            label={t('common:openSettings')}
            onPress={settings.run}
          />
        )}
      </Row>
    </Column>
  );
}
