import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../../app/services/sharing/Sharing';

function downloadFile(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** Copies shared text to the clipboard and downloads shared files. */
export function createBrowserSharing() {
  const sharedTexts: string[] = [];
  const sharing: Sharing = {
    shareText(text) {
      sharedTexts.push(text);
      return navigator.clipboard.writeText(text);
    },
    shareFile(uri, mimeType) {
      downloadFile(uri, mimeType === 'image/png' ? 'vieira.png' : 'vieira.jpg');
      return Promise.resolve();
    },
    shareTextFile({ fileName, mimeType, text }) {
      downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName);
      return Promise.resolve();
    },
    captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
  };
  return { ...sharing, sharedTexts };
}
