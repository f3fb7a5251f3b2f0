import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { ConfirmSheet, type SheetControl } from '../Common';

interface DeletePhotosSheetProps extends SheetControl {
  photoIds: readonly string[];
  onDeleted?: () => void;
}

export function DeletePhotosSheet({ photoIds, onDeleted, ...control }: DeletePhotosSheetProps) {
  const { t } = useTranslation('photos');
  const session = useSession();
  const showToast = useToast();
  // Keeps the text unchanged while the sheet closes over an emptied selection.
  const [count, setCount] = useState(photoIds.length);
  if (photoIds.length > 0 && photoIds.length !== count) setCount(photoIds.length);

  async function deletePhotos(): Promise<void> {
    await session?.records.photos.deleteRecords(photoIds);
    showToast(t('deletion.done', { count }));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      {...control}
      isDestructive
      title={t('deletion.title', { count })}
      message={t('deletion.message', { count })}
      confirmLabel={t('deletion.confirm', { count })}
      confirmIcon="trash"
      onConfirm={deletePhotos}
    />
  );
}
