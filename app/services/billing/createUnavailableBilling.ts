// SKELETON(profile)
import type { Billing } from './Billing';
export function createUnavailableBilling(): Billing {
  return {};
}
