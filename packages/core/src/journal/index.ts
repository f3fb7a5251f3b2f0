export * from './buildWalkGpx';
export * from './journalEntry';
export * from './journalRows';
export * from './trackSketch';
export * from './walkSummary';
export type { WalkJournal } from './journalDays';
