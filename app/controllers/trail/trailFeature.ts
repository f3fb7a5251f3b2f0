// SKELETON(trail)
import type { Feature } from '../runtime/Runtime';
export const trailFeature: Feature = {};
