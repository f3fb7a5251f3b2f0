import { disk, File } from '../../../test/fakes/expoFileSystemMock';
import { createExpoImageProcessor } from './createExpoImageProcessor';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);
const TARGET_SIZE = { width: 1200, height: 1600 };

const mockImage = {
  width: 3024,
  height: 4032,
  release: jest.fn(),
  saveAsync: jest.fn(() => {
    const file = new File('file:///cache/ImageManipulator/output.jpg');
    file.write(JPEG_BYTES);
    return Promise.resolve({ uri: file.uri });
  }),
};
const mockContext = {
  resize: jest.fn(),
  release: jest.fn(),
  renderAsync: () => Promise.resolve(mockImage),
};

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../../test/fakes/expoFileSystemMock'),
);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => jest.clearAllMocks());

async function convertImage(): Promise<Uint8Array> {
  const image = await createExpoImageProcessor().decodeImage('file:///cache/photo.heic');
  return image.encodeJpeg(TARGET_SIZE, 0.8).finally(image.releaseMemory);
}

it('encodes a JPEG of the requested size and quality', async () => {
  expect(await convertImage()).toEqual(JPEG_BYTES);
  expect(mockContext.resize).toHaveBeenCalledWith(TARGET_SIZE);
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('leaves no file in the cache', async () => {
  await convertImage();
  expect(disk.files.size).toBe(0);
});

it('releases the decoded and the resized bitmap with their contexts', async () => {
  await convertImage();
  expect(mockImage.release).toHaveBeenCalledTimes(2);
  expect(mockContext.release).toHaveBeenCalledTimes(2);
});

it('reports a full disk as a storage failure', async () => {
  disk.isFull = true;
  await expect(convertImage()).rejects.toMatchObject({ kind: 'storage' });
});
