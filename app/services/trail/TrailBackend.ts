// SKELETON(trail)
export type TrailBackend = object;
