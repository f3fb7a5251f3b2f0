// SKELETON(follow)
import type { PushService } from './PushService';
export function createExpoPushService(): PushService {
  return {};
}
