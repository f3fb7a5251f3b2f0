import type { Session } from '../session/Session';
import { discardEntryDrafts } from './entryDrafts';

/** The sync feature then deletes the walk's records and follow links. */
export async function deleteWalk(session: Session, walkId: string): Promise<void> {
  await session.records.walks.deleteRecords([walkId]);
  await discardEntryDrafts(session, walkId);
}
