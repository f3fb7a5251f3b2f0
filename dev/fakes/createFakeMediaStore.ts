// SKELETON(photos)
import type { MediaStore } from '../../app/services/media/MediaStore';
import type { RecordBackend } from '../../app/services/records/RecordBackend';
export function createFakeMediaStore(_dependencies: { recordBackend: RecordBackend }): MediaStore {
  return {};
}
