import {
  AppError,
  getMediaFileId,
  type FailureKind,
  type MediaFile,
  type MediaReference,
} from '@vieira/core';
import type { MediaStore } from '../../app/services/media/MediaStore';
import type { RecordBackend } from '../../app/services/records/RecordBackend';

/** Adds `uploadFailure` to a media store. While it is set, uploads reject with that kind. */
export function addUploadFailureControl<Store extends MediaStore>(mediaStore: Store) {
  const controlledStore: Store & { uploadFailure: FailureKind | null } = {
    ...mediaStore,
    uploadFailure: null,
    upload: (file: MediaFile) =>
      controlledStore.uploadFailure
        ? Promise.reject(new AppError(controlledStore.uploadFailure, 'Simulated upload failure'))
        : mediaStore.upload(file),
  };
  return controlledStore;
}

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
