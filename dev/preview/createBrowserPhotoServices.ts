import { createRefusal } from '@vieira/core';
import { noop } from 'es-toolkit';
import type { ImageProcessor } from '../../app/services/photos/ImageProcessor';
import type { PhotoPicker, PhotoRefusalReason } from '../../app/services/photos/PhotoPicker';
import { createBrowserFileStore } from './createBrowserFileStore';

function chooseImageFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** A file dialog stands in for both the camera and the library. */
function createBrowserPhotoPicker() {
  const picker: PhotoPicker & { refusalReason: PhotoRefusalReason | null } = {
    refusalReason: null,
    async pickPhotos({ maxCount }) {
      if (picker.refusalReason) throw createRefusal(picker.refusalReason, 'Simulated refusal');
      const files = (await chooseImageFiles(maxCount > 1)).slice(0, maxCount);
      return files.map((file) => ({ uri: URL.createObjectURL(file), capture: null }));
    },
    takePendingPhotos: () => Promise.resolve([]),
    deleteCachedPhoto: (uri) => URL.revokeObjectURL(uri),
    purgeCache: noop,
  };
  return picker;
}

const canvasImageProcessor: ImageProcessor = {
  async decodeImage(uri) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    return {
      width: bitmap.width,
      height: bitmap.height,
      async encodeJpeg({ width, height }, quality) {
        const canvas = new OffscreenCanvas(width, height);
        canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
        const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
        return new Uint8Array(await blob.arrayBuffer());
      },
      releaseMemory: () => bitmap.close(),
    };
  },
};

export function createBrowserPhotoServices() {
  return {
    fileStore: createBrowserFileStore(),
    imageProcessor: canvasImageProcessor,
    photoPicker: createBrowserPhotoPicker(),
  };
}
