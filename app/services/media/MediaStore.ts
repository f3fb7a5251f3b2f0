// SKELETON(photos)
export type MediaStore = object;
