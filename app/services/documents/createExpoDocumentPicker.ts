// SKELETON(journal)
import type { DocumentPicker } from './DocumentPicker';
export function createExpoDocumentPicker(): DocumentPicker {
  return {};
}
