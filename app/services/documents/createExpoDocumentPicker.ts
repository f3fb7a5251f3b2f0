import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from './DocumentPicker';

export function createExpoDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // File providers disagree on the MIME type of GPX, so a filter would hide valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
    },
  };
}
