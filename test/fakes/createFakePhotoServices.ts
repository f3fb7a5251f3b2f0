import { AppError, createRefusal, type PhotoCapture } from '@vieira/core';
import { noop } from 'es-toolkit';
import type { FileStore } from '../../app/services/files/FileStore';
import type { ImageProcessor } from '../../app/services/photos/ImageProcessor';
import type {
  PhotoPicker,
  PhotoRefusalReason,
  PickedPhoto,
} from '../../app/services/photos/PhotoPicker';

interface FakeFileStore extends FileStore {
  files: Map<string, Uint8Array>;
  isDiskFull: boolean;
  writtenBytes: number;
}

interface FakePhotoPicker extends PhotoPicker {
  /** What the user picks. An empty list is a cancellation. */
  selectedPhotos: PickedPhoto[];
  pendingPhotos: PickedPhoto[];
  refusalReason: PhotoRefusalReason | null;
  deletedUris: string[];
}

/** The fake image processor cannot decode this file. */
export const UNREADABLE_PHOTO: PickedPhoto = { uri: 'file:///cache/corrupt.heic', capture: null };

/** Start of image, start of scan, end of image. */
export const MINIMAL_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0xff, 0xd9);

export function createPickedPhoto(capture: PhotoCapture | null = null): PickedPhoto {
  return { uri: 'file:///cache/picked.heic', capture };
}

function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Uint8Array>();
  const listPaths = (directory: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  function deletePaths(paths: string[]): Promise<void> {
    for (const path of paths) files.delete(path);
    return Promise.resolve();
  }

  const fileStore: FakeFileStore = {
    files,
    isDiskFull: false,
    writtenBytes: 0,
    writeFile(path, bytes) {
      if (fileStore.isDiskFull) return Promise.reject(new AppError('storage', `ENOSPC: ${path}`));
      files.set(path, bytes);
      fileStore.writtenBytes += bytes.length;
      return Promise.resolve();
    },
    readFile(path) {
      const bytes = files.get(path);
      return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`ENOENT: ${path}`));
    },
    findUri: (path) => Promise.resolve(files.has(path) ? `file:///documents/${path}` : null),
    listFileNames: (directory) =>
      Promise.resolve(listPaths(directory).map((path) => path.slice(directory.length + 1))),
    deleteFile: (path) => deletePaths([path]),
    deleteDirectory: (directory) => deletePaths(listPaths(directory)),
  };
  return fileStore;
}

function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    selectedPhotos: [createPickedPhoto()],
    pendingPhotos: [],
    refusalReason: null,
    deletedUris: [],
    pickPhotos: ({ maxCount }) =>
      picker.refusalReason
        ? Promise.reject(createRefusal(picker.refusalReason, 'Simulated refusal'))
        : Promise.resolve(picker.selectedPhotos.slice(0, maxCount)),
    takePendingPhotos: () => Promise.resolve(picker.pendingPhotos.splice(0)),
    deleteCachedPhoto: (uri) => picker.deletedUris.push(uri),
    purgeCache: noop,
  };
  return picker;
}

function createFakeImageProcessor(): ImageProcessor {
  const encodeJpeg = () => Promise.resolve(MINIMAL_JPEG);
  return {
    decodeImage: (uri) =>
      uri === UNREADABLE_PHOTO.uri
        ? Promise.reject(new Error(`Cannot decode ${uri}`))
        : Promise.resolve({ width: 4032, height: 3024, encodeJpeg, releaseMemory: noop }),
  };
}

export function createFakePhotoServices() {
  return {
    fileStore: createFakeFileStore(),
    imageProcessor: createFakeImageProcessor(),
    photoPicker: createFakePhotoPicker(),
  };
}
