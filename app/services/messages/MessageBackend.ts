// SKELETON(trail)
export type MessageBackend = object;
