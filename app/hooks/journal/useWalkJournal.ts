import type { Walk, WalkJournal } from '@vieira/core';
import { useMemo } from 'react';
import { useWalkRecords } from '../useRecords';

export function useWalkJournal(walk: Walk): WalkJournal {
  const stageLogs = useWalkRecords('stageLogs', walk.id);
  const entries = useWalkRecords('journalEntries', walk.id);
  const photos = useWalkRecords('photos', walk.id);
  const places = useWalkRecords('places', walk.id);
  const stamps = useWalkRecords('stamps', walk.id);
  const encouragements = useWalkRecords('encouragements', walk.id);
  return useMemo(
    () => ({ walk, stageLogs, entries, photos, places, stamps, encouragements }),
    [walk, stageLogs, entries, photos, places, stamps, encouragements],
  );
}
