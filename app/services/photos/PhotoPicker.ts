import type { PhotoCapture } from '@vieira/core';

export const PHOTO_SOURCES = ['camera', 'library'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

export const PHOTO_REFUSAL_REASONS = [
  'cameraDenied',
  'cameraUnavailable',
  'unreadableImage',
] as const;
export type PhotoRefusalReason = (typeof PHOTO_REFUSAL_REASONS)[number];

export interface PickOptions {
  source: PhotoSource;
  maxCount: number;
  /** Offers the system's square crop. Requires a `maxCount` of 1. */
  isCropped?: boolean;
}

export interface PickedPhoto {
  /** An unprocessed copy in the picker's cache, with all its metadata. */
  uri: string;
  /** Null when the file does not say when it was taken. */
  capture: PhotoCapture | null;
}

export interface PhotoPicker {
  /** Resolves with no photos when the user cancels. A refusal has a `PhotoRefusalReason`. */
  pickPhotos: (options: PickOptions) => Promise<PickedPhoto[]>;
  /** Returns, once, what was picked while Android had destroyed the app's activity. */
  takePendingPhotos: () => Promise<PickedPhoto[]>;
  deleteCachedPhoto: (uri: string) => void;
  /** Deletes the cached copies that were written before the timestamp `writtenBefore`. */
  purgeCache: (writtenBefore: number) => void;
}
