import { AppError, type ImageSize } from '@vieira/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImageProcessor } from './ImageProcessor';

async function renderImage(source: string | ImageRef, size?: ImageSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The library can only encode to a cache file, which is read and deleted. */
async function encodeJpeg(image: ImageRef, size: ImageSize, quality: number): Promise<Uint8Array> {
  const resizedImage = await renderImage(image, size);
  try {
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const cacheFile = new File(uri);
    return await cacheFile.bytes().finally(() => cacheFile.delete());
  } catch (cause) {
    throw new AppError('storage', 'Cannot write the JPEG to the cache directory', { cause });
  } finally {
    resizedImage.release();
  }
}

export function createExpoImageProcessor(): ImageProcessor {
  return {
    async decodeImage(uri) {
      const image = await renderImage(uri);
      return {
        width: image.width,
        height: image.height,
        encodeJpeg: (size, quality) => encodeJpeg(image, size, quality),
        releaseMemory: () => image.release(),
      };
    },
  };
}
