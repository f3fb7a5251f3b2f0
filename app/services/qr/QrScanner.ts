import type { ComponentType } from 'react';

/** `undetermined` means that the system prompt can still be shown; `denied` needs the settings app. */
export type CameraAccess = 'granted' | 'undetermined' | 'denied';

export interface ScannerViewProps {
  /** Called repeatedly for as long as a code stays in view. */
  onScan: (code: string) => void;
  onCameraError: () => void;
}

export interface QrScanner {
  getAccess: () => Promise<CameraAccess>;
  requestAccess: () => Promise<CameraAccess>;
  /** Fills its parent with the camera image. The camera runs while it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
