import { CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { ScannerViewProps } from './QrScanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function ExpoScannerView({ onScan, onCameraError }: ScannerViewProps) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onCameraError}
      style={StyleSheet.absoluteFill}
    />
  );
}
