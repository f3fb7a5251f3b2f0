import type { MediaFile, MediaReference } from '@vieira/core';

/** Server copies of images. Every method is idempotent and rejects with an `AppError`. */
export interface MediaStore {
  /** Returns the URL that `upload` gives for `reference`. A tombstone no longer holds it. */
  getUrl: (reference: MediaReference) => string;
  /** Rejects as `denied` unless the server has the file's photo or stamp and it is not deleted. */
  upload: (file: MediaFile) => Promise<string>;
  download: (url: string) => Promise<Uint8Array>;
  remove: (url: string) => Promise<void>;
}
