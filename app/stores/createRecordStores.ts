import {
  customRouteSchema,
  encouragementSchema,
  followInviteSchema,
  journalEntrySchema,
  photoSchema,
  placeSchema,
  stageLogSchema,
  stampSchema,
  walkSchema,
  type CustomRoute,
  type Encouragement,
  type FollowInvite,
  type JournalEntry,
  type OwnedCollection,
  type Photo,
  type Place,
  type StageLog,
  type Stamp,
  type Walk,
} from '@vieira/core';
import {
  createRecordStore,
  type RecordStore,
  type RecordStoreDependencies,
} from './createRecordStore';

export interface RecordTypes {
  routes: CustomRoute;
  walks: Walk;
  stageLogs: StageLog;
  photos: Photo;
  journalEntries: JournalEntry;
  stamps: Stamp;
  places: Place;
  followInvites: FollowInvite;
  encouragements: Encouragement;
}

export type RecordStores = {
  [Collection in OwnedCollection]: RecordStore<RecordTypes[Collection]>;
};

/** Collections whose records have a `walkId`. */
export const WALK_CHILD_COLLECTIONS = [
  'followInvites',
  'stageLogs',
  'photos',
  'journalEntries',
  'stamps',
  'places',
  'encouragements',
] as const;
export type WalkChildCollection = (typeof WALK_CHILD_COLLECTIONS)[number];

export async function createRecordStores(
  dependencies: RecordStoreDependencies,
): Promise<RecordStores> {
  return {
    routes: await createRecordStore(dependencies, 'routes', customRouteSchema),
    walks: await createRecordStore(dependencies, 'walks', walkSchema),
    stageLogs: await createRecordStore(dependencies, 'stageLogs', stageLogSchema),
    photos: await createRecordStore(dependencies, 'photos', photoSchema),
    journalEntries: await createRecordStore(dependencies, 'journalEntries', journalEntrySchema),
    stamps: await createRecordStore(dependencies, 'stamps', stampSchema),
    places: await createRecordStore(dependencies, 'places', placeSchema),
    followInvites: await createRecordStore(dependencies, 'followInvites', followInviteSchema),
    encouragements: await createRecordStore(dependencies, 'encouragements', encouragementSchema),
  };
}
