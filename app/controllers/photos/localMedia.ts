import {
  getMediaFileId,
  MEDIA_VARIANTS,
  parseMediaFileId,
  type MediaCollection,
  type MediaReference,
} from '@vieira/core';
import { Mutex } from 'async-mutex';
import type { Services } from '../../services/Services';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from '../session/Session';

/** Held while files exist without their record, so that a sweep does not take them for orphans. */
export const getImportMutex = memoizePerOwner((_session: Session) => new Mutex());

function getMediaDirectory(userId: string): string {
  return `users/${userId}/media`;
}

export function getMediaPath(userId: string, reference: MediaReference): string {
  return `${getMediaDirectory(userId)}/${getMediaFileId(reference)}.jpg`;
}

export async function deleteLocalMedia(
  { services, userId }: Session,
  collection: MediaCollection,
  recordId: string,
): Promise<void> {
  for (const variant of MEDIA_VARIANTS) {
    await services.fileStore.deleteFile(getMediaPath(userId, { collection, recordId, variant }));
  }
}

/** Deletes files without a live record, which an interrupted import or deletion leaves behind. */
export function deleteOrphanedFiles(session: Session): Promise<void> {
  const { fileStore } = session.services;
  const directory = getMediaDirectory(session.userId);
  return getImportMutex(session).runExclusive(async () => {
    // The record of a file may be among the unreadable values, which are kept for recovery.
    const hasUnreadableValues = (await session.storage.countUnreadableValues()) > 0;
    function isOrphaned({ collection, recordId }: MediaReference): boolean {
      const records = session.records[collection];
      return hasUnreadableValues ? records.isDeleted(recordId) : !records.getRecord(recordId);
    }
    for (const fileName of await fileStore.listFileNames(directory)) {
      const reference = parseMediaFileId(fileName.replace(/\.jpg$/, ''));
      if (!reference || isOrphaned(reference))
        await fileStore.deleteFile(`${directory}/${fileName}`);
    }
  });
}

/** Deletes every image of an account from this phone. */
export function eraseUserFiles({ fileStore }: Services, userId: string): Promise<void> {
  return fileStore.deleteDirectory(`users/${userId}`);
}
