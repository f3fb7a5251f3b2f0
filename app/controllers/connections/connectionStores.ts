import { connectionSchema, timestampSchema, userBlockSchema } from '@vieira/core';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { definePersistedStore } from '../../stores/definePersistedStore';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from '../session/Session';
import type { ListenerStatus } from '../sync/watchWithStatus';

export const connectionCache = definePersistedStore(
  'connections/list',
  z.object({
    connections: z.array(connectionSchema),
    /** By pair id. Runs ahead of the server's copy while the phone is offline. */
    localReadUntil: z.record(z.string(), timestampSchema),
  }),
  { connections: [], localReadUntil: {} },
);

export const blockCache = definePersistedStore(
  'connections/blocks',
  z.object({ blocks: z.array(userBlockSchema) }),
  { blocks: [] },
);

/** Unsent text by pair id. */
export const messageDrafts = definePersistedStore(
  'connections/drafts',
  z.record(z.string(), z.string()),
  {},
);

export const getConnectionStatusStore = memoizePerOwner((_session: Session) =>
  createStore<{ status: ListenerStatus }>(() => ({ status: 'loading' })),
);
