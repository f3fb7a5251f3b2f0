// SKELETON(photos)
import type { FileStore } from '../../app/services/files/FileStore';
import type { ImageProcessor } from '../../app/services/photos/ImageProcessor';
import type { PhotoPicker } from '../../app/services/photos/PhotoPicker';
export function createBrowserPhotoServices(): {
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  photoPicker: PhotoPicker;
} {
  return { fileStore: {}, imageProcessor: {}, photoPicker: {} };
}
