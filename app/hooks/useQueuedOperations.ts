import type { QueuedOperations } from '../controllers/sync/queuedItems';
import { useSessionStore } from './useSession';

const NO_OPERATIONS: QueuedOperations = new Map();

export function useQueuedOperations(): QueuedOperations {
  const operations = useSessionStore(
    (session) => session.queue.store,
    (state) => state.operations,
  );
  return operations ?? NO_OPERATIONS;
}
