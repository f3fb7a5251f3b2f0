import { AppError, getMediaFileId, type MediaFile, type MediaReference } from '@vieira/core';
import type { RecordBackend } from '../../app/services/records/RecordBackend';
import { addUploadFailureControl } from '../../dev/fakes/addUploadFailureControl';

/** In-memory server that, like `firestore.rules`, accepts a file only for a live record. */
export function createFakeMediaStore({ recordBackend }: { recordBackend: RecordBackend }) {
  const filesByUrl = new Map<string, MediaFile>();
  const requestedUrls: string[] = [];
  const getUrl = (reference: MediaReference) =>
    `https://media.invalid/${getMediaFileId(reference)}`;

  return addUploadFailureControl({
    filesByUrl,
    requestedUrls,
    getUrl,
    async upload(file: MediaFile) {
      const url = getUrl(file);
      const record = await recordBackend.fetchRecord(file.collection, file.recordId);
      if (!record?.data) throw new AppError('denied', `${url} has no live record`);
      filesByUrl.set(url, file);
      return url;
    },
    download(url: string) {
      requestedUrls.push(url);
      const file = filesByUrl.get(url);
      return file
        ? Promise.resolve(file.bytes)
        : Promise.reject(new AppError('denied', `${url} does not exist`));
    },
    remove(url: string) {
      filesByUrl.delete(url);
      return Promise.resolve();
    },
  });
}
