// SKELETON(trail)
export type QrScanner = object;
