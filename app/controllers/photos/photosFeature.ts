import { DAY_MS, MEDIA_COLLECTIONS } from '@vieira/core';
import type { Feature } from '../runtime/Runtime';
import { runInBackground } from '../runtime/toasts';
import type { Session } from '../session/Session';
import { deleteOrphanedFiles } from './localMedia';
import { repairUploadQueue, watchMediaRecords } from './reconcileMedia';
import { recoverPickedPhotos } from './recoverPickedPhotos';
import { deleteReplacedStamps } from './stamps';
import { eraseRemoteMedia, uploadMediaOperation } from './uploadMedia';

/** A location task can start the app while the camera is still writing to the picker's cache. */
const PICKER_CACHE_RETENTION_MS = DAY_MS;

async function finishInterruptedWork(session: Session): Promise<void> {
  const { clock, photoPicker } = session.services;
  await deleteReplacedStamps(session);
  await deleteOrphanedFiles(session);
  for (const collection of MEDIA_COLLECTIONS) await repairUploadQueue(session, collection);
  await recoverPickedPhotos(session);
  photoPicker.purgeCache(clock.getTime() - PICKER_CACHE_RETENTION_MS);
}

export const photosFeature: Feature = {
  operations: [uploadMediaOperation],
  eraseAttachments: eraseRemoteMedia,

  startSession(session) {
    const { runtime } = session;
    for (const collection of MEDIA_COLLECTIONS) watchMediaRecords(session, collection);
    runInBackground(runtime, finishInterruptedWork(session));
    // Android can destroy the activity and keep the process, in which case no session starts.
    session.addCleanup(
      runtime.deviceStore.subscribe(({ isForeground }, previous) => {
        if (isForeground && !previous.isForeground) {
          runInBackground(runtime, recoverPickedPhotos(session));
        }
      }),
    );
  },
};
