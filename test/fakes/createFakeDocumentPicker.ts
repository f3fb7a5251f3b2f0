// SKELETON(journal)
import type { DocumentPicker } from '../../app/services/documents/DocumentPicker';
export function createFakeDocumentPicker(): DocumentPicker {
  return {};
}
