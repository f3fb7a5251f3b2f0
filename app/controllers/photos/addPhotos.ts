import { getLocalDate, getPhotoPlacement, getWalkDates, type PhotoCapture } from '@vieira/core';
import type { PickedPhoto } from '../../services/photos/PhotoPicker';
import type { Session } from '../session/Session';
import { getRecentPosition } from '../walk/devicePosition';
import { getImportFailure } from './importFailure';
import { importMedia } from './importMedia';
import type { PhotoRequest } from './pickPhotos';

export interface AddPhotosResult {
  photoIds: string[];
  unreadableCount: number;
  /** The photos left when the disk was full. They can be passed to `addPhotos` again. */
  unsavedPhotos: PickedPhoto[];
}

async function getCameraCapture(session: Session, now: number): Promise<PhotoCapture> {
  return { takenAt: now, date: getLocalDate(now), coordinates: await getRecentPosition(session) };
}

async function addPhoto(
  session: Session,
  request: PhotoRequest,
  picked: PickedPhoto,
): Promise<string> {
  const { walkId, source, date } = request;
  const walk = session.records.walks.getRecord(walkId);
  if (!walk) throw new Error(`Walk "${walkId}" does not exist`);
  const now = session.services.clock.getTime();
  const capture = source === 'camera' ? await getCameraCapture(session, now) : picked.capture;
  const walkDates = getWalkDates(walk, session.records.stageLogs.listRecords());
  const placement = getPhotoPlacement(walkDates, capture, now, date);
  return importMedia(session, 'photos', picked.uri, (id, size) =>
    session.records.photos.createRecord({ id, walkId, url: null, ...size, ...placement }),
  );
}

/** Saves photos one at a time, which bounds memory use and shows each as soon as it is saved. */
export async function addPhotos(
  session: Session,
  request: PhotoRequest,
  pickedPhotos: readonly PickedPhoto[],
  onProgress?: (processedCount: number) => void,
): Promise<AddPhotosResult> {
  const result: AddPhotosResult = { photoIds: [], unreadableCount: 0, unsavedPhotos: [] };
  for (const [index, picked] of pickedPhotos.entries()) {
    onProgress?.(index);
    try {
      result.photoIds.push(await addPhoto(session, request, picked));
    } catch (error) {
      const failure = getImportFailure(error);
      if (failure === 'storage') return { ...result, unsavedPhotos: pickedPhotos.slice(index) };
      if (failure !== 'unreadableImage') throw error;
      result.unreadableCount++;
      session.services.photoPicker.deleteCachedPhoto(picked.uri);
    }
  }
  return result;
}
