// SKELETON(follow)
import type { FunctionServices } from '../FunctionServices';
export function createFollowerFunctions(_services: FunctionServices) {
  return {};
}
