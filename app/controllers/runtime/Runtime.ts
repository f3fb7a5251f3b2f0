import type { OwnedCollection } from '@vieira/core';
import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import type { NetworkState } from '../../services/connectivity/Connectivity';
import type { Services } from '../../services/Services';
import type { ScopedStorage } from '../../services/storage/createScopedStorage';
import type { Session } from '../session/Session';
import type { OperationHandler } from '../sync/defineOperation';

/** The work that one product area does outside its screens. */
export interface Feature {
  operations?: readonly OperationHandler[];
  /** Runs once per process, for guests too. Screens wait for it, so it awaits no request. */
  startRuntime?: (runtime: Runtime) => Promise<void> | void;
  /** Runs when a session opens, offline too. Screens wait for it, so it awaits no request. */
  startSession?: (session: Session) => Promise<void> | void;
  /** Runs while the user is still signed in. A failure or timeout does not stop the sign-out. */
  prepareSignOut?: (session: Session) => Promise<void>;
  /** Runs after a record's tombstone reaches the server, and is retried with it. */
  eraseAttachments?: (session: Session, collection: OwnedCollection, id: string) => Promise<void>;
}

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'danger';
}

export interface SessionState {
  /** Null for a guest. */
  session: Session | null;
  /** The guest's action that continues after sign-in. */
  pendingAction: ((session: Session) => void) | null;
}

/** The state of one app process. It exists without React, as in a background location task. */
export interface Runtime {
  services: Services;
  features: readonly Feature[];
  i18n: i18n;
  /** Values that belong to the phone rather than to an account. */
  storage: ScopedStorage;
  deviceStore: StoreApi<NetworkState & { isForeground: boolean }>;
  sessionStore: StoreApi<SessionState>;
  toastStore: StoreApi<{ toast: Toast | null }>;
  /** Resolves when the stored language and session are loaded. */
  waitUntilReady: () => Promise<void>;
  addCleanup: (cleanup: () => void) => void;
  stopRuntime: () => void;
}
