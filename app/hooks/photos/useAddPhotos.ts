import { useState } from 'react';
import { addPhotos, type AddPhotosResult } from '../../controllers/photos/addPhotos';
import { pickPhotos, type PhotoRequest } from '../../controllers/photos/pickPhotos';
import type { PhotoSource, PickedPhoto } from '../../services/photos/PhotoPicker';
import { useAsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useImportFailure } from './useImportFailure';

function countFailedPhotos({ unreadableCount, unsavedPhotos }: AddPhotosResult): number {
  return unreadableCount + unsavedPhotos.length;
}

/** Picks and saves photos. `onFinished` is not called when the picker is cancelled or fails. */
export function useAddPhotos(
  target: Pick<PhotoRequest, 'walkId' | 'date' | 'maxCount'>,
  onFinished: (photoIds: string[], failedCount: number) => void,
) {
  const session = useSession();
  const { failure, setFailure, handleError } = useImportFailure();
  const [progress, setProgress] = useState<{ current: number; total: number } | null>(null);
  const [lastImport, setLastImport] = useState<AddPhotosResult & { source: PhotoSource }>();

  function clearFailure(): void {
    setFailure(null);
    setLastImport(undefined);
  }

  const importAction = useAsyncAction(async (source: PhotoSource, photos?: PickedPhoto[]) => {
    if (!session) return;
    clearFailure();
    const request: PhotoRequest = { ...target, collection: 'photos', source };
    const pickedPhotos = photos ?? (await pickPhotos(session, request));
    if (pickedPhotos.length === 0) return;

    const result = await addPhotos(session, request, pickedPhotos, (processedCount) =>
      setProgress({ current: processedCount + 1, total: pickedPhotos.length }),
    ).finally(() => setProgress(null));
    setLastImport({ ...result, source });
    if (result.unsavedPhotos.length > 0) setFailure('storage');
    else if (result.unreadableCount > 0) setFailure('unreadableImage');
    onFinished(result.photoIds, countFailedPhotos(result));
  }, handleError);

  return {
    progress,
    failure,
    failedCount: lastImport ? countFailedPhotos(lastImport) : 0,
    clearFailure,
    openPicker: (source: PhotoSource) => importAction.run(source),
    retryUnsavedPhotos: lastImport?.unsavedPhotos.length
      ? () => importAction.run(lastImport.source, lastImport.unsavedPhotos)
      : undefined,
  };
}
