import { useRecords } from '../useRecords';

/** Counts the unread messages of one walk, or of all walks without `walkId`. */
export function useUnreadEncouragementCount(walkId?: string): number {
  return useRecords('encouragements')
    .filter((encouragement) => walkId === undefined || encouragement.walkId === walkId)
    .filter(({ readAt }) => readAt === null).length;
}
