import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddPhotos } from '../../hooks/photos/useAddPhotos';
import { useToast } from '../../hooks/useToast';
import { PHOTO_SOURCES } from '../../services/photos/PhotoPicker';
import { Column, ListRow, ProgressBar, Sheet, type SheetControl } from '../Common';
import { ImportFailureNotice } from './ImportFailureNotice';

const SOURCE_STYLES = {
  camera: { icon: 'camera', tone: 'primary' },
  library: { icon: 'images', tone: 'info' },
} as const;

interface AddPhotosSheetProps extends SheetControl {
  walkId: string;
  /** The day for photos that were not taken during the walk. */
  date?: string;
  maxCount?: number;
  onAdded?: (photoIds: string[]) => void;
}

export function AddPhotosSheet({ isOpen, onClose, onAdded, ...target }: AddPhotosSheetProps) {
  const { t } = useTranslation('photos');
  const showToast = useToast();
  const { progress, failure, failedCount, clearFailure, openPicker, retryUnsavedPhotos } =
    useAddPhotos(target, handleFinished);

  // An import continues after the sheet is closed, and `handleFinished` needs the state at its end.
  const isOpenRef = useRef(isOpen);
  useEffect(() => {
    isOpenRef.current = isOpen;
  }, [isOpen]);

  function handleFinished(photoIds: string[], notAddedCount: number): void {
    if (photoIds.length > 0) onAdded?.(photoIds);
    if (notAddedCount === 0) {
      showToast(t('added', { count: photoIds.length }));
      if (isOpenRef.current) onClose();
    } else if (!isOpenRef.current) {
      showToast(t('notAdded', { count: notAddedCount }), 'danger');
    }
  }

  function handleClose(): void {
    clearFailure();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={handleClose} title={t('add')} subtitle={t('addSubtitle')}>
      {failure && (
        <ImportFailureNotice
          failure={failure}
          failedCount={failedCount}
          onRetry={retryUnsavedPhotos}
        />
      )}
      {progress ? (
        <Column gap="xs" aria-live="polite">
          <ListRow icon="images" title={t('progress', progress)} />
          <ProgressBar fraction={progress.current / progress.total} label={t('add')} />
        </Column>
      ) : (
        <Column gap="none">
          {PHOTO_SOURCES.map((source) => (
            <ListRow
              key={source}
              {...SOURCE_STYLES[source]}
              title={t(`source.${source}.title`)}
              subtitle={t(`source.${source}.subtitle`)}
              onPress={() => openPicker(source)}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
