// SKELETON(photos)
import type { Feature } from '../runtime/Runtime';
export const photosFeature: Feature = {};
