// SKELETON(follow)
export type PushService = object;
