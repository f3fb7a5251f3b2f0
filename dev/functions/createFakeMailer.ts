// SKELETON(profile)
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from '../../functions/src/account/Mailer';
export function createFakeMailer(_dependencies: { firestore: Firestore }): Mailer {
  return {};
}
