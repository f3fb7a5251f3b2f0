import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { ListenerStatus } from '../../controllers/sync/watchWithStatus';
import { EmptyState } from './EmptyState';
import { ScreenScroll } from './Screen';
import { Skeleton } from './Skeleton';

interface ListPlaceholderProps {
  status: Exclude<ListenerStatus, 'live'>;
  onRetry?: () => void;
}

/** The loading, offline and error states of a server list of which nothing is cached. */
export function ListPlaceholder({ status, onRetry }: ListPlaceholderProps) {
  const { t } = useTranslation(['trail', 'common']);

  if (status === 'loading') {
    return (
      <ScreenScroll>
        {range(4).map((index) => (
          <Skeleton key={index} height={88} />
        ))}
      </ScreenScroll>
    );
  }

  return (
    <ScreenScroll>
      {status === 'offline' ? (
        <EmptyState
          icon="cloud-offline"
          title={t('status.offlineTitle')}
          message={t('status.offlineMessage')}
        />
      ) : (
        <EmptyState
          icon="alert-circle"
          title={t('status.failedTitle')}
          message={t(`common:failure.${status}`)}
          action={onRetry && { label: t('common:retry'), icon: 'refresh', onPress: onRetry }}
        />
      )}
    </ScreenScroll>
  );
}
