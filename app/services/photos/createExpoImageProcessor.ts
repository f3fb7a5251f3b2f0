// SKELETON(photos)
import type { ImageProcessor } from './ImageProcessor';
export function createExpoImageProcessor(): ImageProcessor {
  return {};
}
