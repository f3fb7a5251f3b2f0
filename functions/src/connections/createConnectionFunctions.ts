// SKELETON(trail)
import type { FunctionServices } from '../FunctionServices';
export function createConnectionFunctions(_services: FunctionServices) {
  return {};
}
