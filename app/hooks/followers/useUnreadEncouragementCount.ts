// SKELETON(follow)
export function useUnreadEncouragementCount(_walkId?: string): number {
  return 0;
}
