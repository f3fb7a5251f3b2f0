// SKELETON(follow)
import type { App } from 'firebase-admin/app';
import type { GetSetting } from '../common/settings';
import type { PushSender } from './PushSender';
export function createPlatformPushSender(_dependencies: {
  app: App;
  getSetting: GetSetting;
}): PushSender {
  return {};
}
