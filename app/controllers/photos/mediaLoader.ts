import { isMediaUploaded, type MediaReference } from '@vieira/core';
import { Semaphore } from 'async-mutex';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from '../session/Session';
import { getMediaPath } from './localMedia';

const MAX_CONCURRENT_DOWNLOADS = 4;

interface MediaLoader {
  /** Returns the result of an earlier `loadUri`, so that a recycled row renders without a delay. */
  getLoadedUri: (reference: MediaReference) => string | null;
  /**
   * Returns the URI of the local file, downloading it first if necessary. Returns null if that is
   * impossible (offline, deleted, not yet uploaded) or if `signal` aborts before it starts.
   */
  loadUri: (reference: MediaReference, signal?: AbortSignal) => Promise<string | null>;
}

function createMediaLoader(session: Session): MediaLoader {
  const { services, records, runtime, userId } = session;
  const loadedUris = new Map<string, string>();
  const runningDownloads = new Map<string, Promise<void>>();
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);

  function isDownloadable({ collection, recordId }: MediaReference): boolean {
    const record = records[collection].getRecord(recordId);
    const isSessionOpen = runtime.sessionStore.getState().session === session;
    return isSessionOpen && record !== null && isMediaUploaded(record);
  }

  async function downloadFile(reference: MediaReference, path: string): Promise<void> {
    const { fileStore, mediaStore } = services;
    if (!isDownloadable(reference) || (await fileStore.findUri(path))) return;
    await fileStore.writeFile(path, await mediaStore.download(mediaStore.getUrl(reference)));
    // The record or the account may have been deleted during the download.
    if (!isDownloadable(reference)) await fileStore.deleteFile(path);
  }

  function joinDownload(reference: MediaReference, path: string): Promise<void> {
    const download =
      runningDownloads.get(path) ??
      downloadFile(reference, path).finally(() => runningDownloads.delete(path));
    runningDownloads.set(path, download);
    return download;
  }

  return {
    getLoadedUri: (reference) => loadedUris.get(getMediaPath(userId, reference)) ?? null,

    async loadUri(reference, signal) {
      const path = getMediaPath(userId, reference);
      let uri = await services.fileStore.findUri(path);
      if (uri === null && runtime.deviceStore.getState().isOnline) {
        await semaphore.runExclusive(async () => {
          if (!signal?.aborted) await joinDownload(reference, path);
        });
        uri = await services.fileStore.findUri(path);
      }
      if (uri !== null) loadedUris.set(path, uri);
      return uri;
    },
  };
}

export const getMediaLoader = memoizePerOwner(createMediaLoader);
