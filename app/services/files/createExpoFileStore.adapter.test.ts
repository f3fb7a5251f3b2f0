import { noop } from 'es-toolkit';
import { disk } from '../../../test/fakes/expoFileSystemMock';
import { createExpoFileStore } from './createExpoFileStore';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../../test/fakes/expoFileSystemMock'),
);

const PATH = 'users/anna/media/a.jpg';
const BYTES = Uint8Array.of(1, 2, 3);
const fileStore = createExpoFileStore();

it('resolves a relative path against the document directory', async () => {
  await fileStore.writeFile(PATH, BYTES);
  expect(await fileStore.findUri(PATH)).toBe(`file:///documents/${PATH}`);
});

it('reads back what it wrote', async () => {
  await fileStore.writeFile(PATH, BYTES);
  expect(await fileStore.readFile(PATH)).toEqual(BYTES);
});

it('lists a written file and no temporary one', async () => {
  await fileStore.writeFile(PATH, BYTES);
  expect(await fileStore.listFileNames('users/anna/media')).toEqual(['a.jpg']);
});

it('reports a full disk as a storage failure', async () => {
  disk.isFull = true;
  await expect(fileStore.writeFile(PATH, BYTES)).rejects.toMatchObject({ kind: 'storage' });
});

it('leaves no file after a failed write', async () => {
  disk.isFull = true;
  await fileStore.writeFile(PATH, BYTES).catch(noop);
  expect(disk.files.size).toBe(0);
});

it('treats a missing directory as empty', async () => {
  expect(await fileStore.listFileNames('users/anna/media')).toEqual([]);
});

it('succeeds in deleting a missing file', async () => {
  await expect(fileStore.deleteFile(PATH)).resolves.toBeUndefined();
});

it('deletes a directory with its contents', async () => {
  await fileStore.writeFile(PATH, BYTES);
  await fileStore.deleteDirectory('users/anna');
  expect(await fileStore.findUri(PATH)).toBeNull();
});
