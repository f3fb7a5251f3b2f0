import { MEDIA_VARIANTS, type ImageSize, type MediaCollection } from '@vieira/core';
import { reportFailures } from '../runtime/toasts';
import type { Session } from '../session/Session';
import { encodeMedia } from './encodeMedia';
import { deleteLocalMedia, getImportMutex, getMediaPath } from './localMedia';
import { scheduleMediaUpload } from './uploadMedia';

/**
 * Moves the picked file at `uri` into the app: files, then the record, then the upload. A record
 * therefore never lacks its files. Returns the new record's id.
 */
export async function importMedia(
  session: Session,
  collection: MediaCollection,
  uri: string,
  createRecord: (recordId: string, size: ImageSize) => Promise<void>,
): Promise<string> {
  const { createId, fileStore, imageProcessor, photoPicker } = session.services;
  const encodedImages = await encodeMedia(imageProcessor, uri);
  const recordId = createId();

  await getImportMutex(session).runExclusive(async () => {
    try {
      for (const variant of MEDIA_VARIANTS) {
        const path = getMediaPath(session.userId, { collection, recordId, variant });
        await fileStore.writeFile(path, encodedImages[variant].bytes);
      }
      await createRecord(recordId, encodedImages.image.size);
    } catch (error) {
      await deleteLocalMedia(session, collection, recordId);
      throw error;
    }
  });

  // The record is saved, so the import succeeds. The next launch repeats these steps if they fail.
  await reportFailures(session.runtime, async () => {
    await scheduleMediaUpload(session, collection, recordId);
    photoPicker.deleteCachedPhoto(uri);
  });
  return recordId;
}
