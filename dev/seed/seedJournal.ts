import { HOUR_MS, type JournalEntry } from '@vieira/core';
import type { DemoWalk } from './buildDemoWalk';
import { seedRecords, type AdminClients } from './seedRecords';

const ENTRY_TEXTS = [
  'Out of the door in the dark, following other people’s head torches. My pack is too heavy and I have never been happier.',
  'Mist all morning, then sun the rest of the way. Shared a tortilla with Giulia at the stone cross.',
  'First blister. The hospitalera took one look, fetched a plaster and told me to walk more slowly. She is right.',
  'Hours under eucalyptus with nobody in sight. Twelve of us at dinner, six languages and one pot of lentils.',
  'I kept finding reasons to stop today. Nobody warns you that the hardest part is wanting it to last.',
];

/** Adds an entry to each of the walk's first days. */
export async function seedJournal(
  clients: AdminClients,
  { stageLogs }: DemoWalk,
): Promise<JournalEntry[]> {
  const entries = stageLogs.flatMap(({ ownerId, walkId, date, endedAt }, index) => {
    const text = ENTRY_TEXTS[index];
    if (text === undefined) return [];
    const createdAt = endedAt + HOUR_MS;
    return {
      id: crypto.randomUUID(),
      ownerId,
      walkId,
      date,
      text,
      photoIds: [],
      createdAt,
      updatedAt: createdAt,
    };
  });
  await seedRecords(clients, 'journalEntries', entries);
  return entries;
}
