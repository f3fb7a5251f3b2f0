// SKELETON(walk)
import type { LocationService } from './LocationService';
export function createExpoLocationService(): LocationService {
  return {};
}
