import { MAX_ENTRY_LENGTH } from '@vieira/core';
import { createTestServices } from '../../../test/utils/createTestServices';
import { createEntry, createWalk } from '../../../test/utils/journalFixtures';
import { relaunchApp, startSession } from '../../../test/utils/startRuntime';
import type { Session } from '../session/Session';
import { deleteWalk } from './deleteWalk';
import { openEntryDraft } from './entryDrafts';

const CONTENT = { text: 'Sun all the way', photoIds: [], date: '2024-05-10' };
const walk = createWalk({ status: 'finished' });
const walkId = walk.id;
let session: Session;

const listEntryTexts = () => session.records.journalEntries.listRecords().map(({ text }) => text);
const openNewEntry = () => openEntryDraft(session, { walkId });

beforeEach(async () => {
  session = await startSession(createTestServices());
  await session.records.walks.createRecord(walk);
});

describe('a new entry', () => {
  it('is saved with its content', async () => {
    await (await openNewEntry()).saveEntry(CONTENT);
    expect(session.records.journalEntries.listRecords()).toMatchObject([{ ...CONTENT, walkId }]);
  });

  it('keeps its draft across a restart, even over the length limit', async () => {
    const content = { ...CONTENT, text: 'a'.repeat(MAX_ENTRY_LENGTH + 1) };
    await (await openNewEntry()).storeDraft(content);
    session = await relaunchApp(session);
    expect(await openNewEntry()).toMatchObject({ initialContent: content, isRestored: true });
  });

  it('has no draft after it is saved', async () => {
    const draft = await openNewEntry();
    await draft.storeDraft(CONTENT);
    await draft.saveEntry(CONTENT);
    expect((await openNewEntry()).isRestored).toBe(false);
  });

  it('ignores the draft that an interrupted save left behind', async () => {
    const draft = await openNewEntry();
    await draft.saveEntry(CONTENT);
    await draft.storeDraft(CONTENT);
    expect((await openNewEntry()).isRestored).toBe(false);
  });

  it('does not restore the leftover draft of a deleted entry', async () => {
    const draft = await openNewEntry();
    await draft.saveEntry(CONTENT);
    await draft.deleteEntry();
    await draft.storeDraft(CONTENT);
    expect((await openNewEntry()).isRestored).toBe(false);
  });

  it('keeps its draft when the save fails', async () => {
    const draft = await openNewEntry();
    await draft.storeDraft(CONTENT);
    jest.spyOn(session.services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await expect(draft.saveEntry(CONTENT)).rejects.toMatchObject({ kind: 'storage' });
    expect((await openNewEntry()).initialContent).toEqual(CONTENT);
  });

  it('loses its draft when the walk is deleted', async () => {
    await (await openNewEntry()).storeDraft(CONTENT);
    await deleteWalk(session, walkId);
    expect((await openNewEntry()).isRestored).toBe(false);
  });
});

describe('a saved entry', () => {
  const entry = createEntry(1);
  const openSavedEntry = () => openEntryDraft(session, { walkId, entryId: entry.id });
  beforeEach(() => session.records.journalEntries.createRecord(entry));

  it('is updated in place', async () => {
    await (await openSavedEntry()).saveEntry(CONTENT);
    expect(listEntryTexts()).toEqual([CONTENT.text]);
  });

  it('is unchanged by a draft', async () => {
    await (await openSavedEntry()).storeDraft(CONTENT);
    expect(listEntryTexts()).toEqual([entry.text]);
  });

  it('is deleted', async () => {
    await (await openSavedEntry()).deleteEntry();
    expect(listEntryTexts()).toEqual([]);
  });

  it('is saved as a new entry if it was deleted during the edit', async () => {
    const draft = await openSavedEntry();
    await session.records.journalEntries.deleteRecords([entry.id]);
    await draft.saveEntry(CONTENT);
    expect(listEntryTexts()).toEqual([CONTENT.text]);
  });
});
