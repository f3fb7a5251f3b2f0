import { sortPhotosNewestFirst } from '@vieira/core';
import { useMemo, useState } from 'react';
import { useRecord, useWalkRecords } from '../useRecords';

/** Tracks a position among a walk's photos. When the photo is deleted, its neighbour follows. */
export function useViewedPhoto(initialPhotoId: string) {
  const [walkId] = useState(useRecord('photos', initialPhotoId)?.walkId);
  const walkPhotos = useWalkRecords('photos', walkId);
  const photos = useMemo(() => sortPhotosNewestFirst(walkPhotos), [walkPhotos]);
  const findIndex = (photoId?: string) => photos.findIndex(({ id }) => id === photoId);
  const [cursor, setCursor] = useState<{ photoId?: string; index: number }>(() => ({
    photoId: initialPhotoId,
    index: findIndex(initialPhotoId),
  }));

  const foundIndex = findIndex(cursor.photoId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(cursor.index, photos.length - 1);
  return {
    photos,
    index,
    setIndex: (nextIndex: number) =>
      setCursor({ photoId: photos[nextIndex]?.id, index: nextIndex }),
  };
}
