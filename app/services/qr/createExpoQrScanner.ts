import { Camera, type PermissionResponse } from 'expo-camera';
import { ExpoScannerView } from './ExpoScannerView';
import type { CameraAccess, QrScanner } from './QrScanner';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createExpoQrScanner(): QrScanner {
  return {
    getAccess: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
    requestAccess: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
    ScannerView: ExpoScannerView,
  };
}
