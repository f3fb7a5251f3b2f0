import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { countUploadItems } from '../../controllers/profile/pendingUploads';
import type { Session } from '../../controllers/session/Session';
import { usePendingUploads } from '../../hooks/profile/usePendingUploads';
import { ListRow, type ListRowProps } from '../Common';

export function PendingUploadsRow({ session }: { session: Session }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { failedGroups, itemCount, unreadableCount } = usePendingUploads(session);

  function describeStatus(): Pick<ListRowProps, 'icon' | 'tone' | 'subtitle'> {
    if (failedGroups.length > 0) {
      const subtitle = t('uploads.failedCount', { count: countUploadItems(failedGroups) });
      return { icon: 'alert-circle', tone: 'danger', subtitle };
    }
    if (itemCount > 0) {
      const subtitle = t('uploads.waitingCount', { count: itemCount });
      return { icon: 'cloud-upload', tone: 'warning', subtitle };
    }
    if (unreadableCount > 0) {
      return { icon: 'alert-circle', tone: 'warning', subtitle: t('uploads.unreadableSummary') };
    }
    return { icon: 'cloud-done', tone: 'success', subtitle: t('uploads.none') };
  }

  return (
    <ListRow
      {...describeStatus()}
      title={t('uploads.title')}
      onPress={() => navigation.navigate('PendingUploads')}
    />
  );
}
