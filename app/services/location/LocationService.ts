// SKELETON(walk)
export type LocationService = object;
