import type { Amenity, Hostel, Photo, Place, Route } from '@vieira/core';
import type { MapPin } from '../../services/map/MapView';
import { createAmenityPin, createHostelPin, createPlacePin } from './routeLayers';

/** A pin of the Map tab and what it stands for. Each `category` has a filter chip. */
export type MapItem = { pin: MapPin } & (
  | { category: 'hostels'; hostel: Hostel }
  | { category: 'water' | 'food'; amenity: Amenity }
  | { category: 'places'; place: Place }
  | { category: 'photos'; photo: Photo }
  | { category: 'posts' }
);
export type MapCategory = MapItem['category'];

interface MapContent {
  route: Route;
  places: readonly Place[];
  photos: readonly Photo[];
  posts: readonly { id: string; lon: number; lat: number }[];
}

function listPhotoItems(photo: Photo): MapItem[] {
  const { id, lon, lat } = photo;
  if (lon === null || lat === null) return [];
  return [{ category: 'photos', photo, pin: { id, kind: 'photo', coordinates: [lon, lat] } }];
}

export function listMapItems({ route, places, photos, posts }: MapContent): MapItem[] {
  return [
    ...route.hostels.map((hostel): MapItem => ({
      category: 'hostels',
      hostel,
      pin: createHostelPin(hostel),
    })),
    ...route.amenities.map((amenity, index): MapItem => ({
      category: amenity.type,
      amenity,
      pin: createAmenityPin(amenity, index),
    })),
    ...places.map((place): MapItem => ({ category: 'places', place, pin: createPlacePin(place) })),
    ...photos.flatMap(listPhotoItems),
    ...posts.map(({ id, lon, lat }): MapItem => ({
      category: 'posts',
      pin: { id, kind: 'post', coordinates: [lon, lat] },
    })),
  ];
}

/** `focusedPin` is highlighted and ignores the filters. It may be the preview of a new place. */
export function listVisiblePins(
  items: readonly MapItem[],
  hiddenCategories: readonly MapCategory[],
  focusedPin: MapPin | null,
): MapPin[] {
  const pins = items
    .filter(
      ({ category, pin }) => !hiddenCategories.includes(category) && pin.id !== focusedPin?.id,
    )
    .map(({ pin }) => pin);
  return focusedPin ? [...pins, { ...focusedPin, isHighlighted: true }] : pins;
}
