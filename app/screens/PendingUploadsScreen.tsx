import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  EmptyState,
  ListCard,
  Notice,
  OfflineBanner,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SectionHeader,
  SessionGate,
} from '../components/Common';
import { FailedUploadCard } from '../components/Profile/FailedUploadCard';
import { UploadGroupRow } from '../components/Profile/UploadGroupRow';
import type { Session } from '../controllers/session/Session';
import { usePendingUploads } from '../hooks/profile/usePendingUploads';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useIsOnline } from '../hooks/useRuntime';

function PendingUploads({ session }: { session: Session }) {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const { failedGroups, waitingGroups, itemCount, unreadableCount } = usePendingUploads(session);
  const flush = useAsyncAction(session.queue.flushOperationsNow);

  return (
    <Screen
      header={<ScreenHeader dismissal="back" title={t('uploads.title')} />}
      footer={
        waitingGroups.length > 0 && (
          <Button
            grow
            icon="cloud-upload"
            label={t('uploads.uploadNow')}
            isBusy={flush.isRunning}
            isDisabled={!isOnline}
            onPress={flush.run}
          />
        )
      }
    >
      {itemCount > 0 && <OfflineBanner message={t('uploads.offline')} />}
      <ScreenScroll>
        {unreadableCount > 0 && (
          <Notice tone="warning" message={t('uploads.unreadable', { count: unreadableCount })} />
        )}
        {itemCount === 0 && (
          <EmptyState
            icon="cloud-done"
            accentIcons={['images', 'book']}
            title={t('uploads.none')}
            message={t('uploads.noneMessage')}
          />
        )}
        {failedGroups.length > 0 && (
          <>
            <SectionHeader icon="alert-circle" title={t('uploads.failedTitle')} />
            <AppText variant="caption" color="textMuted">
              {t('uploads.failedMessage')}
            </AppText>
            {failedGroups.map((group) => (
              <FailedUploadCard key={group.category} session={session} group={group} />
            ))}
          </>
        )}
        {waitingGroups.length > 0 && (
          <>
            <SectionHeader icon="time" title={t('uploads.waitingTitle')} />
            <AppText variant="caption" color="textMuted">
              {t('uploads.waitingMessage')}
            </AppText>
            <ListCard>
              {waitingGroups.map((group) => (
                <UploadGroupRow key={group.category} group={group} />
              ))}
            </ListCard>
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function PendingUploadsScreen() {
  return <SessionGate>{(session) => <PendingUploads session={session} />}</SessionGate>;
}
