// SKELETON(map)
import type { Place } from '@vieira/core';
export function PlaceRow(_props: { place: Place }) {
  return null;
}
