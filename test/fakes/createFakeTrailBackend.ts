// SKELETON(trail)
import type { TrailBackend } from '../../app/services/trail/TrailBackend';
export function createFakeTrailBackend(): TrailBackend {
  return {};
}
