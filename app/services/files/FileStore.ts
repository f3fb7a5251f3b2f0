// SKELETON(photos)
export type FileStore = object;
