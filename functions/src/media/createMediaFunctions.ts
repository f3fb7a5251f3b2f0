// SKELETON(photos)
import type { FunctionServices } from '../FunctionServices';
export function createMediaFunctions(_services: FunctionServices) {
  return {};
}
