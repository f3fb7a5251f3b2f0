import type { MediaCollection, Photo, Stamp } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { retryFailedUploads } from '../../controllers/photos/uploadMedia';
import { useFailedUploadCount, type UploadState } from '../../hooks/photos/useUploadState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { IconTile, Notice, type IconName } from '../Common';

export const UPLOAD_STYLES: Record<UploadState, { icon: IconName; tone: Tone }> = {
  uploading: { icon: 'cloud-upload', tone: 'overlay' },
  waiting: { icon: 'time', tone: 'overlay' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

/** An icon in the corner of a thumbnail, whose label states the same in words. */
export function UploadBadge({ state }: { state: UploadState }) {
  return (
    <View style={styles.badge}>
      <IconTile {...UPLOAD_STYLES[state]} size={28} />
    </View>
  );
}

interface FailedUploadBannerProps {
  collection: MediaCollection;
  records: readonly (Photo | Stamp)[];
}

/** Offers to retry the failed uploads among `records`. Empty when there are none. */
export function FailedUploadBanner({ collection, records }: FailedUploadBannerProps) {
  const { t } = useTranslation(['photos', 'common']);
  const session = useSession();
  const failedCount = useFailedUploadCount(records);
  const retry = useAsyncAction(async () => {
    const ids = records.map(({ id }) => id);
    if (session) await retryFailedUploads(session, collection, ids);
  });

  if (failedCount === 0) return null;
  return (
    <Notice
      isBanner
      tone="danger"
      message={t('failedUploads', { count: failedCount })}
      action={{ label: t('common:retry'), onPress: retry.run }}
    />
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: 6, bottom: 6 },
});
