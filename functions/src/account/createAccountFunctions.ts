// SKELETON(profile)
import type { FunctionServices } from '../FunctionServices';
export function createAccountFunctions(_services: FunctionServices) {
  return {};
}
