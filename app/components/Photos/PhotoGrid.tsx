import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoSelection } from '../../hooks/photos/usePhotoSelection';
import { useIsRestoring, useWalkRecords } from '../../hooks/useRecords';
import { Button, EmptyState, Screen, ScreenScroll } from '../Common';
import { AddPhotosSheet } from './AddPhotosSheet';
import { DeletePhotosSheet } from './DeletePhotosSheet';
import { PhotoList, PhotoListSkeleton } from './PhotoList';
import { FailedUploadBanner } from './UploadStatus';

/** A walk's photos by day, with its own footer. Render it as the body of a `Screen`. */
export function PhotoGrid({ walkId }: { walkId: string }) {
  const { t } = useTranslation(['photos', 'common']);
  const photos = useWalkRecords('photos', walkId);
  const isRestoring = useIsRestoring('photos');
  const selection = usePhotoSelection();
  const [openSheet, setOpenSheet] = useState<'add' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const hasPhotos = photos.length > 0;
  // Another phone may delete a selected photo.
  const selectedIds = selection.selectedIds?.filter((id) =>
    photos.some((photo) => photo.id === id),
  );
  const addAction = {
    label: t('add'),
    icon: 'camera',
    onPress: () => setOpenSheet('add'),
  } as const;

  const footer = selectedIds ? (
    <>
      <Button variant="text" label={t('common:cancel')} onPress={selection.endSelection} />
      <Button
        grow
        variant="danger"
        icon="trash"
        label={t('deleteSelected', { selectedCount: selectedIds.length })}
        isDisabled={selectedIds.length === 0}
        onPress={() => setOpenSheet('delete')}
      />
    </>
  ) : (
    <>
      <Button variant="tonal" label={t('select')} onPress={selection.startSelection} />
      <Button grow {...addAction} />
    </>
  );

  return (
    <Screen
      header={<FailedUploadBanner collection="photos" records={photos} />}
      footer={hasPhotos && footer}
    >
      {hasPhotos && <PhotoList walkId={walkId} photos={photos} selection={selection} />}
      {!hasPhotos && isRestoring && <PhotoListSkeleton />}
      {!hasPhotos && !isRestoring && (
        <ScreenScroll>
          <EmptyState
            icon="images"
            accentIcons={['camera', 'sunny']}
            title={t('empty.title')}
            message={t('empty.message')}
            action={addAction}
          />
        </ScreenScroll>
      )}
      <AddPhotosSheet walkId={walkId} isOpen={openSheet === 'add'} onClose={closeSheet} />
      <DeletePhotosSheet
        photoIds={selectedIds ?? []}
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        onDeleted={selection.endSelection}
      />
    </Screen>
  );
}
