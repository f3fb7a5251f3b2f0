// SKELETON(journal)
export type Sharing = object;
