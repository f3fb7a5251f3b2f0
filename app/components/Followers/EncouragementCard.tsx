// SKELETON(follow)
import type { Encouragement } from '@vieira/core';
export function EncouragementCard(_props: {
  encouragement: Encouragement;
  isHighlighted?: boolean;
}) {
  return null;
}
