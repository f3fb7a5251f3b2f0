import { AppError } from '@vieira/core';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { SharedFileType, Sharing, TextFile } from './Sharing';

/** iOS selects the receiving apps by uniform type identifier, and Android by MIME type. */
const TYPE_IDENTIFIERS: Record<SharedFileType, string> = {
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'application/gpx+xml': 'com.topografix.gpx',
};

function shareFile(uri: string, mimeType: SharedFileType): Promise<void> {
  return shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] });
}

// The system clears the cache. The receiving app may read the file after the sheet has closed.
function writeCacheFile({ fileName, text }: TextFile): string {
  try {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  } catch (cause) {
    throw new AppError('storage', `Cannot write "${fileName}" to the cache directory`, { cause });
  }
}

export function createExpoSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    shareFile,
    shareTextFile: async (file) => shareFile(writeCacheFile(file), file.mimeType),
    async captureView(viewRef) {
      // On iOS the result is a path without a scheme.
      const path = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
      return path.startsWith('/') ? `file://${path}` : path;
    },
  };
}
