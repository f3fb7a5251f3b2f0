export * from './journalEntry';
