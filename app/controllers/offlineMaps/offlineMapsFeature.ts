// SKELETON(map)
import type { Feature } from '../runtime/Runtime';
export const offlineMapsFeature: Feature = {};
