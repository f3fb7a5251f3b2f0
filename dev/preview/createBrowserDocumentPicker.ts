import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../../app/services/documents/DocumentPicker';

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
  };
}
