// SKELETON(trail)
import type { FunctionServices } from '../FunctionServices';
export function createTrailFunctions(_services: FunctionServices) {
  return {};
}
