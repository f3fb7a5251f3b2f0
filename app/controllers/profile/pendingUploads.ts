import type { OwnedCollection } from '@vieira/core';
import { groupBy, sumBy, uniqBy } from 'es-toolkit';
import type { Session } from '../session/Session';
import { discardOperation } from '../sync/defineOperation';
import type { SyncOperation } from '../sync/syncOperation';
import { getRecordKey, recordReferenceSchema } from '../sync/uploadRecord';

export type UploadCategory =
  OwnedCollection | 'posts' | 'messages' | 'moderation' | 'settings' | 'other';

export interface UploadGroup {
  category: UploadCategory;
  /** A photo's record and its image are two operations but one item. */
  itemCount: number;
  operationKeys: string[];
}

/** Categories of the operations whose payload names no record. */
const CATEGORY_BY_TYPE: Partial<Record<string, UploadCategory>> = {
  createPost: 'posts',
  deletePost: 'posts',
  sendMessage: 'messages',
  markConversationRead: 'messages',
  setUserBlocked: 'moderation',
  reportAbuse: 'moderation',
  disconnectUser: 'moderation',
  removePresence: 'settings',
  uploadUserSettings: 'settings',
};

function describeOperation({ key, type, payload }: SyncOperation) {
  const record = recordReferenceSchema.safeParse(payload).data;
  return {
    key,
    category: record?.collection ?? CATEGORY_BY_TYPE[type] ?? 'other',
    itemKey: record ? getRecordKey(record.collection, record.id) : key,
  };
}

/** Returns one group for each category, in queue order. */
export function groupUploads(operations: readonly SyncOperation[]): UploadGroup[] {
  const uploads = operations.map(describeOperation);
  const uploadsByCategory = groupBy(uploads, ({ category }) => category);
  return uniqBy(uploads, ({ category }) => category).map(({ category }) => ({
    category,
    itemCount: uniqBy(uploadsByCategory[category], ({ itemKey }) => itemKey).length,
    operationKeys: uploadsByCategory[category].map(({ key }) => key),
  }));
}

export function countUploadItems(groups: readonly UploadGroup[]): number {
  return sumBy(groups, ({ itemCount }) => itemCount);
}

export async function retryUploads({ queue }: Session, group: UploadGroup): Promise<void> {
  for (const key of group.operationKeys) await queue.retryOperation(key);
}

/** Skips the operations that were sent, replaced or retried since `group` was listed. */
export async function discardUploads(session: Session, group: UploadGroup): Promise<void> {
  for (const key of group.operationKeys) {
    const operation = session.queue.store.getState().operations.get(key);
    if (operation?.hasFailed) await discardOperation(session, operation);
  }
}
