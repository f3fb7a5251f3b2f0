// SKELETON(journal)
import type { Sharing } from '../../app/services/sharing/Sharing';
export function createBrowserSharing(): Sharing {
  return {};
}
