// SKELETON(follow)
export function useNotificationTaps(): void {}
