import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  getPushPermissionStore,
  requestPushPermission,
} from '../../controllers/push/pushRegistration';
import type { Session } from '../../controllers/session/Session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Notice } from '../Common';

/** Shows only while notifications are not permitted. */
export function NotificationNotice({
  session,
  isBanner,
}: {
  session: Session;
  isBanner?: boolean;
}) {
  const { t } = useTranslation(['followers', 'common']);
  const { permission } = useStore(getPushPermissionStore(session.runtime));
  const isDenied = permission === 'denied';
  const { run } = useAsyncAction(() =>
    isDenied ? session.services.device.openSettings() : requestPushPermission(session),
  );

  if (permission === null || permission === 'granted') return null;
  return (
    <Notice
      isBanner={isBanner}
      icon="notifications-off"
      title={t('notifications.title')}
      message={t('notifications.message')}
      action={{ label: t(isDenied ? 'common:openSettings' : 'notifications.enable'), onPress: run }}
    />
  );
}
