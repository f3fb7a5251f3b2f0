// SKELETON(journal)
export type DocumentPicker = object;
