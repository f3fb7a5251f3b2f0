import {
  AppError,
  createRefusal,
  limitImageSize,
  MEDIA_LIMITS,
  stripJpegMetadata,
  type ImageSize,
  type MediaVariant,
} from '@vieira/core';
import type { DecodedImage, ImageProcessor } from '../../services/photos/ImageProcessor';

/** Tried in order until the JPEG fits. `scale` multiplies the variant's longest allowed side. */
const ENCODING_STEPS = [
  { scale: 1, quality: 0.8 },
  { scale: 1, quality: 0.65 },
  { scale: 1, quality: 0.5 },
  { scale: 0.75, quality: 0.5 },
  { scale: 0.5, quality: 0.4 },
];

interface EncodedImage {
  size: ImageSize;
  bytes: Uint8Array;
}

async function encodeVariant(image: DecodedImage, variant: MediaVariant): Promise<EncodedImage> {
  const { maxSidePx, maxBytes } = MEDIA_LIMITS[variant];
  for (const { scale, quality } of ENCODING_STEPS) {
    const size = limitImageSize(image, maxSidePx * scale);
    // An encoder copies no tags from the source, but may write an EXIF segment of its own.
    const bytes = stripJpegMetadata(await image.encodeJpeg(size, quality));
    if (bytes.length <= maxBytes) return { size, bytes };
  }
  throw new Error(`Variant "${variant}" exceeds ${maxBytes} bytes at the lowest quality`);
}

/** Encodes the file at `uri` within `MEDIA_LIMITS`. Rejects as `unreadableImage` or `storage`. */
export async function encodeMedia(
  imageProcessor: ImageProcessor,
  uri: string,
): Promise<Record<MediaVariant, EncodedImage>> {
  let decodedImage: DecodedImage | undefined;
  try {
    decodedImage = await imageProcessor.decodeImage(uri);
    return {
      image: await encodeVariant(decodedImage, 'image'),
      thumbnail: await encodeVariant(decodedImage, 'thumbnail'),
    };
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw createRefusal('unreadableImage', `Cannot convert ${uri}`, cause);
  } finally {
    decodedImage?.releaseMemory();
  }
}
