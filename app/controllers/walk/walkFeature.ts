// SKELETON(walk)
import type { Feature } from '../runtime/Runtime';
export const walkFeature: Feature = {};
