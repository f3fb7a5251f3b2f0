// SKELETON(follow)
import type { Firestore } from 'firebase-admin/firestore';
import type { PushSender } from '../../functions/src/push/PushSender';
export function createFakePushSender(_dependencies: { firestore: Firestore }): PushSender {
  return {};
}
