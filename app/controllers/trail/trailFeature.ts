import type { Feature } from '../runtime/Runtime';
import { createPostOperation, deletePostOperation } from './posts';
import {
  removePresenceForSignOut,
  removePresenceOperation,
  watchPresenceConditions,
} from './publishPresence';
import { peopleCache, postCache, trailFlags } from './trailStores';

export const trailFeature: Feature = {
  operations: [createPostOperation, deletePostOperation, removePresenceOperation],
  async startSession(session) {
    watchPresenceConditions(session);
    await Promise.all(
      [peopleCache, postCache, trailFlags].map(({ restoreStore }) => restoreStore(session)),
    );
  },
  prepareSignOut: removePresenceForSignOut,
};
