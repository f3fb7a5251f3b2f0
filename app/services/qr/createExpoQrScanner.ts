// SKELETON(trail)
import type { QrScanner } from './QrScanner';
export function createExpoQrScanner(): QrScanner {
  return {};
}
