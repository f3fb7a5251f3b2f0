import * as ImagePicker from 'expo-image-picker';
import { disk } from '../../../test/fakes/expoFileSystemMock';
import { createExpoPhotoPicker } from './createExpoPhotoPicker';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../../test/fakes/expoFileSystemMock'),
);
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const URI = 'file:///cache/ImagePicker/a.heic';
const RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: URI, width: 4, height: 3, exif: { DateTimeOriginal: '2027:05:11 14:03:22' } }],
};

const nativePicker = jest.mocked(ImagePicker);
const picker = createExpoPhotoPicker();
const openCamera = () => picker.pickPhotos({ source: 'camera', maxCount: 1 });
const openLibrary = () => picker.pickPhotos({ source: 'library', maxCount: 5 });

function setCameraGranted(granted: boolean): void {
  const response = { granted } as ImagePicker.CameraPermissionResponse;
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  setCameraGranted(true);
  nativePicker.launchImageLibraryAsync.mockResolvedValue(RESULT);
});

it('returns library photos with their capture date', async () => {
  expect(await openLibrary()).toMatchObject([{ uri: URI, capture: { date: '2027-05-11' } }]);
});

it('limits a multiple selection to maxCount', async () => {
  await openLibrary();
  expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 5 }),
  );
});

it('returns no photos when cancelled', async () => {
  nativePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await openCamera()).toEqual([]);
});

it('refuses when camera permission is denied', async () => {
  setCameraGranted(false);
  await expect(openCamera()).rejects.toMatchObject({ reason: 'cameraDenied' });
});

it.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'cameraDenied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'cameraUnavailable'],
])('reports camera error %s as %s', async (code, reason) => {
  nativePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
  await expect(openCamera()).rejects.toMatchObject({ reason });
});

it('reports a library failure as an unreadable image', async () => {
  nativePicker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read image'));
  await expect(openLibrary()).rejects.toMatchObject({ reason: 'unreadableImage' });
});

it('attributes a failure on a full disk to storage', async () => {
  disk.isFull = true;
  nativePicker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to write a file'));
  await expect(openLibrary()).rejects.toMatchObject({ kind: 'storage' });
});

it("returns Android's pending result", async () => {
  nativePicker.getPendingResultAsync.mockResolvedValue(RESULT);
  expect(await picker.takePendingPhotos()).toMatchObject([{ uri: URI }]);
});

it('returns no photos when no result is pending', async () => {
  nativePicker.getPendingResultAsync.mockResolvedValue(null);
  expect(await picker.takePendingPhotos()).toEqual([]);
});

it('purges only the cached copies written before the given time', () => {
  const bytes = new Uint8Array();
  disk.files.set('file:///cache/ImagePicker/old.jpg', { bytes, lastModified: 1000 });
  disk.files.set(URI, { bytes, lastModified: 3000 });
  picker.purgeCache(2000);
  expect([...disk.files.keys()]).toEqual([URI]);
});
