import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';
import { captureRef } from 'react-native-view-shot';
import { createExpoSharing } from './createExpoSharing';
import type { TextFile } from './Sharing';

const mockWrite = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory: string, name: string) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

const GPX_FILE: TextFile = {
  fileName: 'walk.gpx',
  mimeType: 'application/gpx+xml',
  text: '<gpx/>',
};

it('shares generated text as a cache file with its type for both platforms', async () => {
  await createExpoSharing().shareTextFile(GPX_FILE);
  expect(mockWrite).toHaveBeenCalledWith('<gpx/>');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/walk.gpx', {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});

it('reports a failed write as a storage failure', async () => {
  mockWrite.mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(createExpoSharing().shareTextFile(GPX_FILE)).rejects.toMatchObject({
    kind: 'storage',
  });
});

it.each(['/tmp/view.png', 'file:///tmp/view.png'])(
  'returns a file URI for the capture %s',
  async (path) => {
    jest.mocked(captureRef).mockResolvedValue(path);
    expect(await createExpoSharing().captureView(createRef())).toBe('file:///tmp/view.png');
  },
);
