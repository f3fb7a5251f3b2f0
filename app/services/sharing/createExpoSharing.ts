// SKELETON(journal)
import type { Sharing } from './Sharing';
export function createExpoSharing(): Sharing {
  return {};
}
