// SKELETON(photos)
import type { PhotoPicker } from './PhotoPicker';
export function createExpoPhotoPicker(): PhotoPicker {
  return {};
}
