import { getLocalDate, idSchema, localDateSchema, type EntryContent } from '@vieira/core';
import { isEqual, pick } from 'es-toolkit';
import * as z from 'zod';
import type { Session } from '../session/Session';

/** Text is stored as typed, even when it is over the limit. */
const storedDraftSchema = z.object({
  id: idSchema,
  content: z.object({ text: z.string(), photoIds: z.array(idSchema), date: localDateSchema }),
});

interface EntryTarget {
  walkId: string;
  /** Omitted for a new entry. */
  entryId?: string;
  /** The day of a new entry. Defaults to today. */
  date?: string;
}

export interface EntryDraft {
  initialContent: EntryContent;
  /** True if `initialContent` is an earlier draft that was not saved. */
  isRestored: boolean;
  storeDraft: (content: EntryContent) => Promise<void>;
  discardDraft: () => Promise<void>;
  saveEntry: (content: EntryContent) => Promise<void>;
  deleteEntry: () => Promise<void>;
}

const getKeyPrefix = (walkId: string) => `entryDrafts/${walkId}/`;

export function discardEntryDrafts({ storage }: Session, walkId: string): Promise<void> {
  return storage.removeValues(getKeyPrefix(walkId));
}

/** Opens an entry for editing. A walk has one draft of a new entry, and one of each saved entry. */
export async function openEntryDraft(
  { records, services, storage }: Session,
  { walkId, entryId, date = getLocalDate(services.clock.getTime()) }: EntryTarget,
): Promise<EntryDraft> {
  const entries = records.journalEntries;
  const key = getKeyPrefix(walkId) + (entryId ?? 'new');
  const entry = entries.getRecord(entryId ?? '');
  const savedContent = entry
    ? pick(entry, ['text', 'photoIds', 'date'])
    : { text: '', photoIds: [], date };

  const storedDraft = await storage.readValue(key, storedDraftSchema);
  // The app may have been killed between creating an entry and removing its draft.
  const draftId = storedDraft?.id ?? '';
  const isAlreadySaved =
    entryId === undefined && (entries.getRecord(draftId) !== null || entries.isDeleted(draftId));
  const restoredDraft = isAlreadySaved ? null : storedDraft;
  const id = entryId ?? restoredDraft?.id ?? services.createId();
  const discardDraft = () => storage.removeValue(key);

  return {
    initialContent: restoredDraft?.content ?? savedContent,
    isRestored: restoredDraft !== null,
    storeDraft: (content) =>
      isEqual(content, savedContent) ? discardDraft() : storage.writeValue(key, { id, content }),
    discardDraft,
    async saveEntry(content) {
      const photoIds = content.photoIds.filter((photoId) => !records.photos.isDeleted(photoId));
      const fields = { ...content, photoIds };
      if (entries.getRecord(id)) {
        await entries.updateRecord(id, fields);
      } else {
        // A tombstone is final, so text edited while another phone deleted it needs a new id.
        const newId = entries.isDeleted(id) ? services.createId() : id;
        const createdAt = services.clock.getTime();
        await entries.createRecord({ ...fields, id: newId, walkId, createdAt });
      }
      await discardDraft();
    },
    async deleteEntry() {
      await entries.deleteRecords([id]);
      await discardDraft();
    },
  };
}
