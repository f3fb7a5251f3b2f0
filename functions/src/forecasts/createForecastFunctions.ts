// SKELETON(guide)
import type { FunctionServices } from '../FunctionServices';
export function createForecastFunctions(_services: FunctionServices) {
  return {};
}
