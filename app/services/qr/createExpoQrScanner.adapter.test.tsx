import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { createExpoQrScanner } from './createExpoQrScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('converts the permission %j to %s', async (permission, expectedAccess) => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue(permission as PermissionResponse);
  await expect(createExpoQrScanner().requestAccess()).resolves.toBe(expectedAccess);
});

it('reports the text of a scanned code', () => {
  const { ScannerView } = createExpoQrScanner();
  const onScan = jest.fn();
  render(<ScannerView onScan={onScan} onCameraError={jest.fn()} />);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: 'code' });
  expect(onScan).toHaveBeenCalledWith('code');
});
