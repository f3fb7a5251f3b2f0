import { findNearbyVillage, isMediaUploaded, type Photo } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useMediaUri } from '../../hooks/photos/useMediaUri';
import { useUploadState } from '../../hooks/photos/useUploadState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDayTitle } from '../../hooks/useDayTitle';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord, useRouteById } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Column, IconButton, Notice, Pill, Row } from '../Common';
import { UPLOAD_STYLES } from './UploadStatus';

function useVillageName({ walkId, lon, lat }: Photo): string | null {
  const route = useRouteById(useRecord('walks', walkId)?.routeId);
  if (!route || lon === null || lat === null) return null;
  return findNearbyVillage(route, [lon, lat])?.name ?? null;
}

export function ViewerHeader({ photo, onClose }: { photo: Photo; onClose: () => void }) {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  const dayTitle = useDayTitle(photo.walkId, photo.date);
  const village = useVillageName(photo);
  const date = formatDate(photo.date, 'long');
  return (
    <Row gap="md" style={[styles.bar, { top: 0, paddingTop }]}>
      <Column gap="none" fill>
        <AppText role="heading" variant="section" color="onPrimary" numberOfLines={2}>
          {village ? t('common:nearVillage', { village }) : dayTitle}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {village ? `${dayTitle} · ${date}` : date}
        </AppText>
      </Column>
      <IconButton icon="close" tone="overlay" label={t('common:close')} onPress={onClose} />
    </Row>
  );
}

interface ViewerFooterProps {
  photo: Photo;
  index: number;
  photoCount: number;
  onSelectIndex: (index: number) => void;
  onDelete: () => void;
}

export function ViewerFooter(props: ViewerFooterProps) {
  const { photo, index, photoCount, onSelectIndex, onDelete } = props;
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const { sharing } = useServices();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const uploadState = useUploadState(photo);
  const { uri, isUnavailable } = useMediaUri(photo, 'image');
  const share = useAsyncAction(() => uri && sharing.shareFile(uri, 'image/jpeg'));

  return (
    <Column style={[styles.bar, { bottom: 0, paddingBottom }]}>
      {isUnavailable && (
        <Notice
          tone="overlay"
          icon="cloud-offline"
          message={t(isMediaUploaded(photo) ? 'viewer.notDownloaded' : 'viewer.onOtherPhone')}
        />
      )}
      {uploadState && (
        <Row justify="center">
          <Pill {...UPLOAD_STYLES[uploadState]} label={t(`upload.${uploadState}`)} />
        </Row>
      )}
      <Row gap="none" justify="space-between">
        <IconButton
          icon="share-outline"
          tone="solid"
          label={t('viewer.share')}
          isDisabled={!uri}
          onPress={share.run}
        />
        <Row fill justify="center">
          <IconButton
            icon="chevron-back"
            tone="overlay"
            label={t('viewer.previous')}
            isDisabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
          <Column aria-live="polite">
            <AppText variant="label" color="onPrimary" align="center" isTabular>
              {t('viewer.position', { current: index + 1, total: photoCount })}
            </AppText>
          </Column>
          <IconButton
            icon="chevron-forward"
            tone="overlay"
            label={t('viewer.next')}
            isDisabled={index === photoCount - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
        </Row>
        <IconButton
          icon="trash-outline"
          tone="overlay"
          label={t('common:delete')}
          onPress={onDelete}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.scrim,
  },
}));
