import { DAY_MS, getLocalDate, type Photo, type Walk } from '@vieira/core';
import { range } from 'es-toolkit';
import { addPhotos } from '../../app/controllers/photos/addPhotos';
import type { Session } from '../../app/controllers/session/Session';
import { createPickedPhoto } from '../fakes/createFakePhotoServices';
import { buildPhoto } from './recordBuilders';

/** Returns uploaded photo records, spread evenly over the first `dayCount` days of `walk`. */
export function buildPhotos(walk: Walk, photoCount: number, dayCount = 1): Photo[] {
  return range(photoCount).map((index) => {
    const takenAt = walk.createdAt + Math.floor((index * dayCount) / photoCount) * DAY_MS + index;
    return buildPhoto(walk, {
      id: `photo-${index}`,
      updatedAt: takenAt,
      takenAt,
      date: getLocalDate(takenAt),
    });
  });
}

/** Gives the phone the records of `photos` without their files, as a restore does. */
export function restorePhotoRecords(session: Session, photos: readonly Photo[]): Promise<void> {
  return session.records.photos.mergeRemoteRecords(
    photos.map((photo) => ({ id: photo.id, syncedAt: photo.updatedAt, data: photo })),
  );
}

/** Imports one photo through the app's own code and returns its id. */
export async function addLibraryPhoto(session: Session, walkId: string): Promise<string> {
  const request = { collection: 'photos', walkId, source: 'library' } as const;
  const [photoId] = (await addPhotos(session, request, [createPickedPhoto()])).photoIds;
  if (!photoId) throw new Error(`No photo was added to walk "${walkId}"`);
  return photoId;
}
