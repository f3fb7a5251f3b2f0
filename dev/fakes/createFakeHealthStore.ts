// SKELETON(walk)
import type { HealthStore } from '../../app/services/health/HealthStore';
export function createFakeHealthStore(): HealthStore {
  return {};
}
