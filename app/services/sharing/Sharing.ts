import type { RefObject } from 'react';
import type { View } from 'react-native';

export type SharedFileType = 'image/jpeg' | 'image/png' | 'application/gpx+xml';

export interface TextFile {
  fileName: string;
  mimeType: SharedFileType;
  text: string;
}

/** The system share sheet. Dismissing it is not a failure. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** `uri` is a file on this phone. */
  shareFile: (uri: string, mimeType: SharedFileType) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Draws a mounted view with `collapsable={false}` to a temporary PNG and returns its URI. */
  captureView: (viewRef: RefObject<View | null>) => Promise<string>;
}
