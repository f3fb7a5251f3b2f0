import { AppError, type FailureKind, type MediaFile } from '@vieira/core';
import type { MediaStore } from '../../app/services/media/MediaStore';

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
