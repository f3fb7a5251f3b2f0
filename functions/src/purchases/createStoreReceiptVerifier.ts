// SKELETON(profile)
import type { App } from 'firebase-admin/app';
import type { GetSetting } from '../common/settings';
import type { ReceiptVerifier } from './ReceiptVerifier';
export function createStoreReceiptVerifier(_dependencies: {
  app: App;
  getSetting: GetSetting;
}): ReceiptVerifier {
  return {};
}
