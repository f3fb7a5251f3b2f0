// SKELETON(photos)
import type { FileStore } from './FileStore';
export function createExpoFileStore(): FileStore {
  return {};
}
