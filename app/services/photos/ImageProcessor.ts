import type { ImageSize } from '@vieira/core';

/** Upright pixels in memory. */
export interface DecodedImage extends ImageSize {
  /** `quality` is from 0 to 1. */
  encodeJpeg: (size: ImageSize, quality: number) => Promise<Uint8Array>;
  releaseMemory: () => void;
}

export interface ImageProcessor {
  /** Applies the EXIF orientation. Rejects if the platform cannot decode the file. */
  decodeImage: (uri: string) => Promise<DecodedImage>;
}
