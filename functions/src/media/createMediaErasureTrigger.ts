import { getMediaFileId, MEDIA_VARIANTS, type MediaCollection } from '@vieira/core';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { FunctionServices } from '../FunctionServices';

/** Erases a record's files when it becomes a tombstone, in case the phone never reconnects to do it. */
export function createMediaErasureTrigger(services: FunctionServices, collection: MediaCollection) {
  return onDocumentUpdated({ document: `${collection}/{id}`, retry: true }, async ({ data }) => {
    if (data?.after.get('deleted') !== true) return;
    const recordId = data.after.id;
    const files = services.firestore.collection('mediaFiles');
    await Promise.all(
      MEDIA_VARIANTS.map((variant) =>
        files.doc(getMediaFileId({ collection, recordId, variant })).delete(),
      ),
    );
  });
}
