// SKELETON(profile)
import type { Feature } from '../runtime/Runtime';
export const profileFeature: Feature = {};
