// SKELETON(trail)
import type { Feature } from '../runtime/Runtime';
export const connectionsFeature: Feature = {};
