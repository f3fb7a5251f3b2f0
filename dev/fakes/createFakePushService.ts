// SKELETON(follow)
import type { PushService } from '../../app/services/push/PushService';
export function createFakePushService(): PushService {
  return {};
}
