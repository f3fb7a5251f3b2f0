import { showToast } from '../runtime/toasts';
import type { Session } from '../session/Session';
import { addPhotos } from './addPhotos';
import { readLastPickRequest } from './pickPhotos';
import { saveStamp, suggestStampDetails } from './stamps';

/** Saves what the user picked while Android had destroyed the screen that asked for it. */
export async function recoverPickedPhotos(session: Session): Promise<void> {
  const { runtime, records, services } = session;
  const pickedPhotos = await services.photoPicker.takePendingPhotos();
  const [firstPhoto] = pickedPhotos;
  if (!firstPhoto) return;
  const request = await readLastPickRequest(session);
  const walk = request && records.walks.getRecord(request.walkId);
  if (!request || !walk) return;

  if (request.collection === 'stamps') {
    const { walkId, stampId, details = suggestStampDetails(session, walk) } = request;
    await saveStamp(session, { walkId, stampId, details, photoUri: firstPhoto.uri });
    showToast(runtime, runtime.i18n.t('saved', { ns: 'stamps' }));
    return;
  }
  const { photoIds } = await addPhotos(session, request, pickedPhotos);
  const failedCount = pickedPhotos.length - photoIds.length;
  if (failedCount > 0) {
    showToast(runtime, runtime.i18n.t('notAdded', { ns: 'photos', count: failedCount }), 'danger');
  } else {
    showToast(runtime, runtime.i18n.t('added', { ns: 'photos', count: photoIds.length }));
  }
}
