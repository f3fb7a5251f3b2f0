// SKELETON(follow)
export type PushSender = object;
