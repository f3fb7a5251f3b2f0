import type { Route } from '@vieira/core';
import { useMemo } from 'react';
import { listMapItems, type MapItem } from '../../components/Map/mapItems';
import { useNearbyPosts } from '../trail/useNearbyPosts';
import { useRecords } from '../useRecords';

export function useMapItems(route: Route): MapItem[] {
  const places = useRecords('places');
  const photos = useRecords('photos');
  const posts = useNearbyPosts();
  return useMemo(
    () => listMapItems({ route, places, photos, posts }),
    [route, places, photos, posts],
  );
}
