// SKELETON(walk)
import type { HealthStore } from './HealthStore';
export function createHealthStore(): HealthStore {
  return {};
}
