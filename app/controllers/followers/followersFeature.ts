// SKELETON(follow)
import type { Feature } from '../runtime/Runtime';
export const followersFeature: Feature = {};
