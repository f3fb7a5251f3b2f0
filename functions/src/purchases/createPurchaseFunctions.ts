// SKELETON(profile)
import type { FunctionServices } from '../FunctionServices';
export function createPurchaseFunctions(_services: FunctionServices) {
  return {};
}
