// SKELETON(trail)
import type { QrScanner } from '../../app/services/qr/QrScanner';
export function createFakeQrScanner(): QrScanner {
  return {};
}
