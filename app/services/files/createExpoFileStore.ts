import { AppError } from '@vieira/core';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './FileStore';

const getFile = (path: string) => new File(Paths.document, path);
const getDirectory = (path: string) => new Directory(Paths.document, path);

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Runs a synchronous file system call and reports its exception as a `storage` failure. */
function accessPath<Result>(path: string, access: () => Result): Promise<Result> {
  try {
    return Promise.resolve(access());
  } catch (cause) {
    return Promise.reject(new AppError('storage', `Cannot access path "${path}"`, { cause }));
  }
}

function writeAtomically(path: string, bytes: Uint8Array): void {
  const partialFile = getFile(`${path}.partial`);
  try {
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(bytes);
    partialFile.moveSync(getFile(path), { overwrite: true });
  } catch (error) {
    deleteIfExists(partialFile);
    throw error;
  }
}

export function createExpoFileStore(): FileStore {
  return {
    writeFile: (path, bytes) => accessPath(path, () => writeAtomically(path, bytes)),
    readFile: (path) => getFile(path).bytes(),
    findUri: (path) =>
      accessPath(path, () => {
        const file = getFile(path);
        return file.exists ? file.uri : null;
      }),
    listFileNames: (path) =>
      accessPath(path, () => {
        const directory = getDirectory(path);
        return directory.exists ? directory.list().map((entry) => entry.name) : [];
      }),
    deleteFile: (path) => accessPath(path, () => deleteIfExists(getFile(path))),
    deleteDirectory: (path) => accessPath(path, () => deleteIfExists(getDirectory(path))),
  };
}
