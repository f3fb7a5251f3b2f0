import { WALK_CHILD_COLLECTIONS, type WalkChildCollection } from '../../stores/createRecordStores';
import { runInBackground } from '../runtime/toasts';
import type { Session } from '../session/Session';

/** Deletes the records of deleted walks. */
export async function deleteOrphanedRecords(
  { records }: Session,
  collections: readonly WalkChildCollection[] = WALK_CHILD_COLLECTIONS,
): Promise<void> {
  const { deletedIds } = records.walks.store.getState();
  if (deletedIds.size === 0) return;
  for (const collection of collections) {
    const children: { id: string; walkId: string | null }[] = records[collection].listRecords();
    const orphans = children.filter(({ walkId }) => walkId !== null && deletedIds.has(walkId));
    await records[collection].deleteRecords(orphans.map(({ id }) => id));
  }
}

/** Completes walk deletions that were interrupted, or that raced with another phone's additions. */
export function watchOrphanedRecords(session: Session): void {
  const { records, runtime } = session;
  const startDeletion = (collections?: WalkChildCollection[]) =>
    runInBackground(runtime, deleteOrphanedRecords(session, collections));

  session.addCleanup(
    records.walks.store.subscribe((state, previous) => {
      if (state.deletedIds.size > previous.deletedIds.size) startDeletion();
    }),
  );
  for (const collection of WALK_CHILD_COLLECTIONS) {
    session.addCleanup(records[collection].store.subscribe(() => startDeletion([collection])));
  }
  startDeletion();
}
