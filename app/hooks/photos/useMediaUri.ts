import {
  getMediaCollection,
  isMediaUploaded,
  SECOND_MS,
  type MediaReference,
  type MediaVariant,
  type Photo,
  type Stamp,
} from '@vieira/core';
import { useEffect, useMemo, useState } from 'react';
import { getMediaLoader } from '../../controllers/photos/mediaLoader';
import { useIsOnline } from '../useRuntime';
import { useSession } from '../useSession';

const RETRY_DELAY_MS = 15 * SECOND_MS;

/** Returns the local URI of a record's file. A missing file is downloaded, with retries. */
export function useMediaUri(
  record: Photo | Stamp,
  variant: MediaVariant,
): { uri: string | null; isUnavailable: boolean } {
  const session = useSession();
  const loader = session && getMediaLoader(session);
  const isDownloadable = useIsOnline() && isMediaUploaded(record);
  const collection = getMediaCollection(record);
  const reference = useMemo(
    () => ({ collection, recordId: record.id, variant }),
    [collection, record.id, variant],
  );
  const [result, setResult] = useState<{ reference: MediaReference; uri: string | null }>();

  useEffect(() => {
    if (!loader) return;
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const loadFile = async () => {
      const uri = await loader.loadUri(reference, controller.signal).catch(() => null);
      if (controller.signal.aborted) return;
      setResult({ reference, uri });
      if (!uri && isDownloadable) retryTimer = setTimeout(() => void loadFile(), RETRY_DELAY_MS);
    };
    void loadFile();
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [loader, reference, isDownloadable]);

  return result?.reference === reference
    ? { uri: result.uri, isUnavailable: result.uri === null }
    : { uri: loader?.getLoadedUri(reference) ?? null, isUnavailable: false };
}
