import type { AppError } from '@vieira/core';
import { onSnapshot, type Query, type QuerySnapshot } from 'firebase/firestore';
import { convertFirebaseError } from './awaitResponse';

/**
 * Listens to the snapshots that the server has confirmed. Without a connection the SDK emits empty
 * or partial snapshots from its memory cache, which must never replace stored data.
 */
export function watchQuery(
  query: Query,
  onData: (snapshot: QuerySnapshot) => void,
  onError: (error: AppError) => void,
): () => void {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onData(snapshot);
    },
    (error) => onError(convertFirebaseError(error)),
  );
}
