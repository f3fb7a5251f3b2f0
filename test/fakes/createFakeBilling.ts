// SKELETON(profile)
import type { Billing } from '../../app/services/billing/Billing';
import type { KeyValueStorage } from '../../app/services/storage/KeyValueStorage';
export function createFakeBilling(_dependencies: { storage: KeyValueStorage }): Billing {
  return {};
}
