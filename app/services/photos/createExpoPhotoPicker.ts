import { AppError, createRefusal } from '@vieira/core';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import * as z from 'zod';
import { deleteIfExists } from '../files/createExpoFileStore';
import { parseExifCapture } from './parseExifCapture';
import type { PhotoPicker, PhotoRefusalReason, PickedPhoto, PickOptions } from './PhotoPicker';

const CACHE_DIRECTORY_NAME = 'ImagePicker';
/** With less free space, a picker failure is attributed to the disk. */
const MIN_FREE_BYTES = 20_000_000;

/** Before Android 10 the camera also asks for storage access, and fails with this code. */
const permissionErrorSchema = z.object({ code: z.literal('ERR_USER_REJECTED_PERMISSIONS') });

function convertPickerError(cause: unknown, defaultReason: PhotoRefusalReason): AppError {
  if (Paths.availableDiskSpace < MIN_FREE_BYTES) {
    return new AppError('storage', 'The image picker failed on a full disk', { cause });
  }
  const reason = permissionErrorSchema.safeParse(cause).success ? 'cameraDenied' : defaultReason;
  return createRefusal(reason, `The image picker failed: ${reason}`, cause);
}

function listPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, capture: parseExifCapture(exif) }));
}

async function launchPicker({
  source,
  maxCount,
  isCropped = false,
}: PickOptions): Promise<ImagePickerResult> {
  const options: ImagePickerOptions = {
    mediaTypes: 'images',
    exif: true,
    allowsEditing: isCropped,
    aspect: [1, 1],
  };
  if (source === 'library') {
    // The system's photo picker needs no permission.
    const selection = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return launchImageLibraryAsync({ ...options, ...selection }).catch((error: unknown) => {
      throw convertPickerError(error, 'unreadableImage');
    });
  }
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw createRefusal('cameraDenied', 'Camera access denied');
  return launchCameraAsync(options).catch((error: unknown) => {
    throw convertPickerError(error, 'cameraUnavailable');
  });
}

export function createExpoPhotoPicker(): PhotoPicker {
  return {
    pickPhotos: async (options) => listPickedPhotos(await launchPicker(options)),

    async takePendingPhotos() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) throw convertPickerError(result, 'unreadableImage');
      return result ? listPickedPhotos(result) : [];
    },

    deleteCachedPhoto: (uri) => deleteIfExists(new File(uri)),

    purgeCache(writtenBefore) {
      const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
      for (const entry of directory.exists ? directory.list() : []) {
        if (entry instanceof File && (entry.lastModified ?? 0) < writtenBefore) entry.delete();
      }
    },
  };
}
