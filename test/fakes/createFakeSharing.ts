import type { SharedFileType, Sharing, TextFile } from '../../app/services/sharing/Sharing';

export const CAPTURED_VIEW_URI = 'file:///cache/captured-view.png';

/** Records what was shared. */
export function createFakeSharing() {
  const sharedTexts: string[] = [];
  const sharedFiles: { uri: string; mimeType: SharedFileType }[] = [];
  const sharedTextFiles: TextFile[] = [];
  const sharing: Sharing = {
    shareText(text) {
      sharedTexts.push(text);
      return Promise.resolve();
    },
    shareFile(uri, mimeType) {
      sharedFiles.push({ uri, mimeType });
      return Promise.resolve();
    },
    shareTextFile(file) {
      sharedTextFiles.push(file);
      return Promise.resolve();
    },
    captureView: () => Promise.resolve(CAPTURED_VIEW_URI),
  };
  return { ...sharing, sharedTexts, sharedFiles, sharedTextFiles };
}
