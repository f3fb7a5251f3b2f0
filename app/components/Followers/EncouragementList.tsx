// SKELETON(follow)
export function EncouragementList(_props: { walkId: string; highlightedId?: string }) {
  return null;
}
