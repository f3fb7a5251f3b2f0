import { isRetryableFailure, type Clock } from '@vieira/core';
import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ScopedStorage } from '../../services/storage/createScopedStorage';
import { createRetrySchedule } from './createRetrySchedule';
import {
  selectNextOperation,
  syncOperationSchema,
  type SyncOperation,
  type SyncRequest,
} from './syncOperation';

const KEY_PREFIX = 'queue/';
/** After this many retryable failures in a row, the network is taken to be down until a retry. */
const MAX_CONSECUTIVE_FAILURES = 3;

export interface SyncQueue {
  /** Operations by key, in the order they were queued. */
  store: StoreApi<{ operations: ReadonlyMap<string, SyncOperation> }>;
  /** Resolves when the operation is durable, not when it is sent. */
  enqueueOperation: (request: SyncRequest) => Promise<void>;
  removeOperation: (key: string) => Promise<void>;
  retryOperation: (key: string) => Promise<void>;
  /** Sends every operation that is due. Never rejects. */
  flushOperations: () => Promise<void>;
  /** Ends every backoff delay, then flushes. */
  flushOperationsNow: () => Promise<void>;
  stopQueue: () => void;
}

interface SyncQueueDependencies {
  storage: ScopedStorage;
  clock: Clock;
  canSend: () => boolean;
  sendOperation: (operation: SyncOperation) => Promise<void>;
}

export async function createSyncQueue(dependencies: SyncQueueDependencies): Promise<SyncQueue> {
  const { storage, clock, canSend, sendOperation } = dependencies;
  const storedOperations = sortBy(await storage.readValues(KEY_PREFIX, syncOperationSchema), [
    'sequence',
  ]);
  const store: SyncQueue['store'] = createStore(() => ({
    operations: new Map(storedOperations.map((operation) => [operation.key, operation])),
  }));
  const retries = createRetrySchedule(clock, () => void flushOperations());
  // Bulk uploads have their own lock, so that a slow photo never delays a message or a revocation.
  const mutexes = { regular: new Mutex(), bulk: new Mutex(), storage: new Mutex() };
  const keysInFlight = new Set<string>();
  let lastSequence = storedOperations.at(-1)?.sequence ?? 0;
  let isStopped = false;

  /** Atomically replaces the operation at `key` with the result of `update`. Null removes it. */
  function updateOperation(
    key: string,
    update: (current: SyncOperation | null) => SyncOperation | null,
  ): Promise<void> {
    return mutexes.storage.runExclusive(async () => {
      const operations = new Map(store.getState().operations);
      const current = operations.get(key) ?? null;
      const next = update(current);
      if (next === current) return;
      if (next) {
        await storage.writeValue(KEY_PREFIX + key, next);
        operations.set(key, next);
      } else {
        await storage.removeValue(KEY_PREFIX + key);
        operations.delete(key);
      }
      retries.clearRetry(key);
      store.setState({ operations });
    });
  }

  /** Stores the outcome of `operation`, unless a newer operation replaced it while in flight. */
  function settleOperation(operation: SyncOperation, outcome: SyncOperation | null): Promise<void> {
    return updateOperation(operation.key, (current) =>
      current === operation && !isStopped ? outcome : current,
    );
  }

  /** Rejects if the operation should be retried. */
  async function attemptOperation(operation: SyncOperation): Promise<void> {
    try {
      await sendOperation(operation);
    } catch (error) {
      if (isRetryableFailure(error)) throw error;
      return settleOperation(operation, { ...operation, hasFailed: true });
    }
    return settleOperation(operation, null);
  }

  async function sendDueOperations(lane: 'regular' | 'bulk'): Promise<void> {
    const isEligible = ({ key, priority }: SyncOperation) =>
      (priority === 'bulk') === (lane === 'bulk') && !keysInFlight.has(key) && retries.isDue(key);
    const isRunning = () => !isStopped && canSend();
    let failureCount = 0;
    while (isRunning() && failureCount < MAX_CONSECUTIVE_FAILURES) {
      const operation = selectNextOperation(store.getState().operations, isEligible);
      if (!operation) return;
      keysInFlight.add(operation.key);
      try {
        await attemptOperation(operation);
        failureCount = 0;
      } catch {
        if (isRunning()) retries.scheduleRetry(operation.key);
        failureCount++;
      }
      keysInFlight.delete(operation.key);
    }
  }

  async function flushOperations(): Promise<void> {
    // The second regular pass sends what the bulk uploads queued or unblocked.
    for (const lane of ['regular', 'bulk', 'regular'] as const) {
      await mutexes[lane].runExclusive(() => sendDueOperations(lane));
    }
  }

  return {
    store,
    flushOperations,
    async enqueueOperation(request) {
      await updateOperation(request.key, (current) =>
        syncOperationSchema.parse({ ...request, sequence: current?.sequence ?? ++lastSequence }),
      );
      void flushOperations();
    },
    removeOperation: (key) => updateOperation(key, () => null),
    async retryOperation(key) {
      await updateOperation(key, (current) => current && { ...current, hasFailed: false });
      void flushOperations();
    },
    flushOperationsNow() {
      retries.clearAllRetries();
      return flushOperations();
    },
    stopQueue() {
      isStopped = true;
      retries.clearAllRetries();
    },
  };
}
