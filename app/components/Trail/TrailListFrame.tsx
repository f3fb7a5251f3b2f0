import { useNavigation } from '@react-navigation/native';
import type { Walk } from '@vieira/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Listener } from '../../hooks/useListener';
import { useNow } from '../../hooks/useNow';
import { EmptyState, ListPlaceholder, Notice, ScreenScroll } from '../Common';

interface TrailListFrameProps {
  listener: Listener;
  walk: Walk;
  hasItems: boolean;
  /** When the cached items were last current. */
  currentAt: number | null;
  children: ReactNode;
}

/** Shows a live list, a cached list under its age, or the reason why there is no list. */
export function TrailListFrame({
  listener,
  walk,
  hasItems,
  currentAt,
  children,
}: TrailListFrameProps) {
  const { t } = useTranslation(['trail', 'common', 'journal']);
  const { formatAge } = useFormatter();
  const navigation = useNavigation();
  const now = useNow();
  const { status, restart } = listener;

  // The rules admit only the route of the walk that was activated last.
  if (status === 'denied' && walk.status === 'paused') {
    const openWalk = () => navigation.navigate('ActiveWalk', { walkId: walk.id });
    return (
      <ScreenScroll>
        <EmptyState
          icon="pause"
          title={t('location.noWalk.title')}
          message={t('status.pausedMessage')}
          action={{ label: t('journal:openWalk'), icon: 'walk', onPress: openWalk }}
        />
      </ScreenScroll>
    );
  }
  if (status !== 'live' && !hasItems) {
    // An active walk is denied only until its upload arrives.
    return (
      <ListPlaceholder status={status === 'denied' ? 'unavailable' : status} onRetry={restart} />
    );
  }

  const isOffline = status === 'offline';
  const isOutdated = status !== 'live' && status !== 'loading';
  return (
    <>
      {isOutdated && currentAt !== null && (
        <Notice
          isBanner
          tone="warning"
          icon="cloud-offline"
          message={t(isOffline ? 'status.offlineAge' : 'status.failedAge', {
            age: formatAge(currentAt, now),
          })}
          action={isOffline ? undefined : { label: t('common:retry'), onPress: restart }}
        />
      )}
      {children}
    </>
  );
}
