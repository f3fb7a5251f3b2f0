import type { DocumentPicker, PickedDocument } from '../../app/services/documents/DocumentPicker';

/** Behaves as if the user cancels, until a test sets a document. */
export function createFakeDocumentPicker() {
  let selectedDocument: PickedDocument | null = null;
  const picker: DocumentPicker = { pickDocument: () => Promise.resolve(selectedDocument) };
  return {
    ...picker,
    setDocument(document: PickedDocument | null): void {
      selectedDocument = document;
    },
  };
}
