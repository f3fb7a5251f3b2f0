import type { MediaCollection, Photo, Stamp } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { retryFailedUploads } from '../../controllers/photos/uploadMedia';
import { useUploadCount, type UploadState } from '../../hooks/photos/useUploadState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { IconTile, Notice, OfflineBanner, type IconName } from '../Common';

export const UPLOAD_APPEARANCES: Record<UploadState, { icon: IconName; tone: Tone }> = {
  uploading: { icon: 'cloud-upload', tone: 'overlay' },
  waiting: { icon: 'time', tone: 'overlay' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

/** An icon in the corner of a thumbnail, whose label states the same in words. */
export function UploadBadge({ state }: { state: UploadState }) {
  return (
    <View style={styles.badge}>
      <IconTile {...UPLOAD_APPEARANCES[state]} size={28} />
    </View>
  );
}

interface UploadBannerProps {
  collection: MediaCollection;
  records: readonly (Photo | Stamp)[];
}

/** Summarizes the failed or waiting uploads among `records`. */
export function UploadBanner({ collection, records }: UploadBannerProps) {
  const { t } = useTranslation(['photos', 'common']);
  const session = useSession();
  const failedCount = useUploadCount(records, 'failed');
  const waitingCount = useUploadCount(records, 'waiting');
  const retry = useAsyncAction(async () => {
    const ids = records.map(({ id }) => id);
    if (session) await retryFailedUploads(session, collection, ids);
  });

  if (failedCount > 0) {
    return (
      <Notice
        isBanner
        tone="danger"
        message={t('banner.failed', { count: failedCount })}
        action={{ label: t('common:retry'), onPress: retry.run }}
      />
    );
  }
  if (waitingCount === 0) return null;
  return <OfflineBanner message={t('banner.waiting', { count: waitingCount })} />;
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: 6, bottom: 6 },
});
