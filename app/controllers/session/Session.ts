import type { Coordinates, User } from '@vieira/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../../services/Services';
import type { ScopedStorage } from '../../services/storage/createScopedStorage';
import type { RecordStores } from '../../stores/createRecordStores';
import type { Runtime } from '../runtime/Runtime';
import type { SyncQueue } from '../sync/createSyncQueue';

/** The walker's last GPS fix and its projection onto the route of `walkId`. */
export interface WalkPosition {
  walkId: string;
  coordinates: Coordinates;
  kmAlong: number;
  /** Distance from the route line. */
  offsetM: number;
  recordedAt: number;
}

/** The state of the signed-in user. Controllers take it as their first parameter. */
export interface Session {
  runtime: Runtime;
  services: Services;
  userId: string;
  email: string;
  /** Values that only this account can read. */
  storage: ScopedStorage;
  records: RecordStores;
  queue: SyncQueue;
  userStore: StoreApi<User>;
  positionStore: StoreApi<{ position: WalkPosition | null }>;
  /** Registers a function to run when the session closes. */
  addCleanup: (cleanup: () => void) => void;
  closeSession: () => void;
}
