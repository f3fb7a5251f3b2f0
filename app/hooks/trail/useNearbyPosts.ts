// SKELETON(trail)
/** Unexpired posts within range of the current walk, live while the screen is focused. */
export function useNearbyPosts(): readonly { id: string; lon: number; lat: number }[] {
  return NONE;
}
const NONE: never[] = [];
