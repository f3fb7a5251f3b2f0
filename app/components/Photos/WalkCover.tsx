// SKELETON(photos)
import type { Walk } from '@vieira/core';
export function WalkCover(_props: { walk: Walk; variant: 'card' | 'hero' }) {
  return null;
}
