// SKELETON(photos)
export type PhotoPicker = object;
