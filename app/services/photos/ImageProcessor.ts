// SKELETON(photos)
export type ImageProcessor = object;
