// SKELETON(profile)
import type { ReceiptVerifier } from '../../functions/src/purchases/ReceiptVerifier';
export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {};
}
