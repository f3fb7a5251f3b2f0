import { useEffect, type ReactNode } from 'react';
import type { CameraAccess, QrScanner, ScannerViewProps } from '../../app/services/qr/QrScanner';

export interface FakeQrScanner extends QrScanner {
  /** While the access is `undetermined`, the next request grants it. */
  setAccess: (access: CameraAccess) => void;
  /** Holds `code` in front of the camera. Returns false if no scanner is on screen. */
  scanCode: (code: string) => boolean;
}

export function createFakeQrScanner(cameraImage: ReactNode = null): FakeQrScanner {
  const scanListeners = new Set<ScannerViewProps['onScan']>();
  let access: CameraAccess = 'undetermined';

  function ScannerView({ onScan }: ScannerViewProps) {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);
    return cameraImage;
  }

  return {
    ScannerView,
    getAccess: () => Promise.resolve(access),
    requestAccess() {
      if (access === 'undetermined') access = 'granted';
      return Promise.resolve(access);
    },
    setAccess(nextAccess) {
      access = nextAccess;
    },
    scanCode(code) {
      for (const listener of scanListeners) listener(code);
      return scanListeners.size > 0;
    },
  };
}
