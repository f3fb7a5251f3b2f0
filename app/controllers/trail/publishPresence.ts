import { findCurrentWalk, findVillageName, isPresenceFresh } from '@vieira/core';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import * as z from 'zod';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from '../session/Session';
import { USER_KEY } from '../session/userSettings';
import { defineOperation } from '../sync/defineOperation';
import { getRecordKey } from '../sync/uploadRecord';
import { getTrailLocation, type OnRouteLocation } from './trailLocation';

/** Queue key of a removal, and storage key of the marker that this phone may have written presence. */
const PRESENCE_KEY = 'presence';

const getPublisher = memoizePerOwner((_session: Session) => ({
  /** Keeps a removal from overtaking a write that is in flight. */
  requestMutex: new Mutex(),
  isPublished: false,
  isSigningOut: false,
}));

export const removePresenceOperation = defineOperation({
  type: 'removePresence',
  payloadSchema: z.null(),
  send: (session) =>
    getPublisher(session).requestMutex.runExclusive(() =>
      session.services.trailBackend.deletePresence(session.userId),
    ),
});

/** Returns the location that others may see, or null if the user must not be on the Trail. */
function getSharedLocation(session: Session): OnRouteLocation | null {
  const { positionStore, records, services, userStore } = session;
  if (!userStore.getState().visibleOnTrail || getPublisher(session).isSigningOut) return null;
  const walk = findCurrentWalk(records.walks.listRecords());
  const location = getTrailLocation(services.catalog, walk, positionStore.getState().position);
  return location.status === 'onRoute' ? location : null;
}

async function queueRemoval(session: Session): Promise<void> {
  getPublisher(session).isPublished = false;
  await removePresenceOperation.enqueue(session, {
    key: PRESENCE_KEY,
    payload: null,
    priority: 'urgent',
  });
  await session.storage.removeValue(PRESENCE_KEY);
}

async function writePresence(session: Session): Promise<void> {
  const { runtime, services, storage, userId, userStore } = session;
  const location = getSharedLocation(session);
  if (!location || !runtime.deviceStore.getState().isOnline) return;
  const { route, kmAlong, recordedAt } = location;
  if (!isPresenceFresh(recordedAt, services.clock.getTime())) return;

  await storage.writeValue(PRESENCE_KEY, true);
  await services.trailBackend.writePresence({
    userId,
    displayName: userStore.getState().displayName,
    routeId: route.id,
    kmAlong,
    village: findVillageName(route, kmAlong),
    updatedAt: Math.floor(recordedAt),
  });
  getPublisher(session).isPublished = getSharedLocation(session) !== null;
}

async function updatePresence(session: Session): Promise<void> {
  const publisher = getPublisher(session);
  publisher.isPublished = false;
  if (getSharedLocation(session)) {
    await publisher.requestMutex.runExclusive(() => writePresence(session));
  } else if (await session.storage.readValue(PRESENCE_KEY, z.boolean())) {
    await queueRemoval(session);
  }
}

/**
 * Publishes, or removes, presence from `session.positionStore`. Never rejects: a failed write is
 * dropped, because a position that arrives late is wrong.
 */
export function publishPresence(session: Session): Promise<void> {
  return updatePresence(session).catch(noop);
}

export async function removePresenceForSignOut(session: Session): Promise<void> {
  const wasShared = getSharedLocation(session) !== null;
  getPublisher(session).isSigningOut = true;
  if (wasShared) await queueRemoval(session);
  const isQueued = session.queue.store.getState().operations.has(PRESENCE_KEY);
  // The queue stops with the session and may be busy, so the request is also sent directly.
  if (isQueued && session.runtime.deviceStore.getState().isOnline) {
    await removePresenceOperation.send(session, null);
  }
}

function getPublishingState(session: Session): 'absent' | 'waiting' | 'ready' {
  const { queue, runtime, services } = session;
  const location = getSharedLocation(session);
  if (!location) return 'absent';
  // The rules accept presence only once the server has the walk and the visibility setting.
  const blockingKeys = [PRESENCE_KEY, USER_KEY, getRecordKey('walks', location.walk.id)];
  const isReady =
    runtime.deviceStore.getState().isOnline &&
    isPresenceFresh(location.recordedAt, services.clock.getTime()) &&
    !blockingKeys.some((key) => queue.store.getState().operations.has(key));
  return isReady ? 'ready' : 'waiting';
}

/** Adds and removes presence as soon as its conditions change, between the periodic updates. */
export function watchPresenceConditions(session: Session): void {
  const { positionStore, queue, records, runtime, userStore } = session;
  let state = getPublishingState(session);

  function handleChange(): void {
    const previousState = state;
    state = getPublishingState(session);
    if (state === previousState) return;
    // Unconditional, because another phone of this user may have written the presence.
    if (state === 'absent') void queueRemoval(session).catch(noop);
    if (state === 'ready' && !getPublisher(session).isPublished) void publishPresence(session);
  }

  for (const store of [
    positionStore,
    queue.store,
    records.walks.store,
    runtime.deviceStore,
    userStore,
  ]) {
    session.addCleanup(store.subscribe(handleChange));
  }
  void publishPresence(session);
}
