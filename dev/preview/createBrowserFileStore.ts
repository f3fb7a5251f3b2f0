import { AppError } from '@vieira/core';
import type { FileStore } from '../../app/services/files/FileStore';

const openCache = () => caches.open('vieira-files');

async function listPaths(directory: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map(({ url }) => new URL(url).pathname.slice(1))
    .filter((path) => path.startsWith(`${directory}/`));
}

async function readBlob(path: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(`/${path}`))?.blob();
}

/** Keeps JPEG files in the Cache API. Set `isDiskFull` to make writes fail. */
export function createBrowserFileStore() {
  const objectUrls = new Map<string, string>();

  const fileStore: FileStore & { isDiskFull: boolean } = {
    isDiskFull: false,
    async writeFile(path, bytes) {
      if (fileStore.isDiskFull) throw new AppError('storage', `No space left for "${path}"`);
      const blob = new Blob([bytes.slice()], { type: 'image/jpeg' });
      await (await openCache()).put(`/${path}`, new Response(blob));
    },
    async readFile(path) {
      const blob = await readBlob(path);
      if (!blob) throw new Error(`File "${path}" does not exist`);
      return new Uint8Array(await blob.arrayBuffer());
    },
    async findUri(path) {
      const blob = await readBlob(path);
      if (!blob) return null;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    listFileNames: async (directory) =>
      (await listPaths(directory)).map((path) => path.slice(directory.length + 1)),
    async deleteFile(path) {
      await (await openCache()).delete(`/${path}`);
      URL.revokeObjectURL(objectUrls.get(path) ?? '');
      objectUrls.delete(path);
    },
    async deleteDirectory(directory) {
      await Promise.all((await listPaths(directory)).map(fileStore.deleteFile));
    },
  };
  return fileStore;
}
