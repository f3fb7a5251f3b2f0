import { chunk, groupBy, orderBy } from 'es-toolkit';
import type { Photo } from './photo';

export const PHOTO_GRID_COLUMN_COUNT = 3;

type PhotoGridRow =
  { type: 'header'; key: string; date: string } | { type: 'photos'; key: string; photos: Photo[] };

export function sortPhotosNewestFirst(photos: readonly Photo[]): Photo[] {
  return orderBy(photos, ['date', 'takenAt', 'id'], ['desc']);
}

/** Returns a header and rows of photos for each day that has photos, newest first. */
export function buildPhotoGridRows(photos: readonly Photo[]): PhotoGridRow[] {
  const photosByDate = groupBy(sortPhotosNewestFirst(photos), (photo) => photo.date);
  return Object.entries(photosByDate).flatMap(([date, dayPhotos]): PhotoGridRow[] => [
    { type: 'header', key: date, date },
    ...chunk(dayPhotos, PHOTO_GRID_COLUMN_COUNT).map((rowPhotos, rowIndex) => ({
      type: 'photos' as const,
      key: `${date}/${rowIndex}`,
      photos: rowPhotos,
    })),
  ]);
}
