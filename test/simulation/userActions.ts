import { getLocalDate, MAX_POSTS_PER_DAY, SECOND_MS } from '@vieira/core';
import { sendMessage } from '../../app/controllers/connections/messages';
import { openEntryDraft } from '../../app/controllers/journal/entryDrafts';
import { addPlace } from '../../app/controllers/map/places';
import { addPhotos } from '../../app/controllers/photos/addPhotos';
import { saveStamp } from '../../app/controllers/photos/stamps';
import type { Session } from '../../app/controllers/session/Session';
import { createPost, deletePost, listQueuedPosts } from '../../app/controllers/trail/posts';
import { getTrailLocation } from '../../app/controllers/trail/trailLocation';
import { postCache } from '../../app/controllers/trail/trailStores';
import { createPickedPhoto } from '../fakes/createFakePhotoServices';
import { getItemKey, type ItemKind } from './createItemModel';
import type { Simulation, Step } from './Simulation';
import { getPhoneRecords, listRecordItems } from './snapshots';

interface Creation extends Simulation {
  session: Session;
  text: string;
  date: string;
}

interface Change extends Creation {
  /** The app's id of the item. */
  id: string;
}

/** Keys are timestamps, because `takenAt` is the only field of a photo that can hold one. */
export function createItemKey({ services }: Simulation): string {
  services.clock.advanceTime(SECOND_MS);
  return String(services.clock.getTime());
}

function findItemId(session: Session, key: string): string | undefined {
  const items = [
    ...listRecordItems(getPhoneRecords(session)),
    ...listQueuedPosts(session.queue.store.getState().operations),
    ...postCache.getStore(session).getState().posts,
  ];
  return items.find(({ text }) => getItemKey(text) === key)?.id;
}

function defineCreation(
  kind: ItemKind,
  createItem: (creation: Creation) => Promise<unknown>,
): Step {
  return async (simulation) => {
    const { app, model, services } = simulation;
    const key = createItemKey(simulation);
    const date = getLocalDate(services.clock.getTime());
    const isAcknowledged = await app.attemptTask((session) =>
      createItem({ ...simulation, session, text: key, date }),
    );
    model.recordChange(kind, key, key, isAcknowledged);
  };
}

/** Changes target the newest items, whose earlier requests may still be in flight. */
const CANDIDATE_COUNT = 2;

function defineChange(
  type: 'edit' | 'deletion',
  kind: ItemKind,
  changeItem: (change: Change) => Promise<unknown>,
): Step {
  return async (simulation) => {
    const { app, model, random, services } = simulation;
    const items = model.listRequiredItems().filter((item) => item.kind === kind);
    const key = random.drawItem(items.slice(-CANDIDATE_COUNT))?.key;
    if (key === undefined) return;
    const id = findItemId(await app.getSession(), key);
    if (id === undefined) throw new Error(`The phone has lost item ${key} of kind "${kind}"`);

    const text = `${key} ${createItemKey(simulation)}`;
    const date = getLocalDate(services.clock.getTime());
    const isAcknowledged = await app.attemptTask((session) =>
      changeItem({ ...simulation, session, id, text, date }),
    );
    model.recordChange(kind, key, type === 'edit' ? text : null, isAcknowledged);
  };
}

async function writeEntry({ session, walkId, text, date }: Creation, entryId?: string) {
  const draft = await openEntryDraft(session, { walkId, entryId });
  const content = { text, date, photoIds: [] };
  await draft.storeDraft(content);
  await draft.saveEntry(content);
}

function writeStamp(
  { session, walkId, text, date }: Creation,
  fields: { stampId?: string; photoUri?: string },
) {
  return saveStamp(session, { walkId, details: { place: text, date }, ...fields });
}

const publishPost = defineCreation('bulletinPosts', async ({ session, services, walkId, text }) => {
  const walk = session.records.walks.getRecord(walkId);
  const location = getTrailLocation(
    services.catalog,
    walk,
    session.positionStore.getState().position,
  );
  if (location.status !== 'onRoute') throw new Error(`Trail status is "${location.status}"`);
  await createPost(session, location, text);
});

const { uri: photoUri } = createPickedPhoto();

export const USER_ACTIONS = {
  addEntry: defineCreation('journalEntries', writeEntry),
  editEntry: defineChange('edit', 'journalEntries', (change) => writeEntry(change, change.id)),
  deleteEntry: defineChange('deletion', 'journalEntries', async ({ session, walkId, id }) =>
    (await openEntryDraft(session, { walkId, entryId: id })).deleteEntry(),
  ),

  addPhoto: defineCreation('photos', ({ session, walkId, text, date }) =>
    addPhotos(session, { collection: 'photos', walkId, source: 'library' }, [
      createPickedPhoto({ takenAt: Number(text), date, coordinates: null }),
    ]),
  ),
  deletePhoto: defineChange('deletion', 'photos', ({ session, id }) =>
    session.records.photos.deleteRecords([id]),
  ),

  addStamp: defineCreation('stamps', (creation) => writeStamp(creation, { photoUri })),
  editStamp: defineChange('edit', 'stamps', (change) => writeStamp(change, { stampId: change.id })),
  replaceStampPhoto: defineChange('edit', 'stamps', (change) =>
    writeStamp(change, { stampId: change.id, photoUri }),
  ),
  deleteStamp: defineChange('deletion', 'stamps', ({ session, id }) =>
    session.records.stamps.deleteRecords([id]),
  ),

  addPlace: defineCreation('places', ({ session, services, text }) => {
    const coordinates = services.location.store.getState().position ?? [0, 0];
    return addPlace(
      session,
      { id: services.createId(), coordinates },
      { name: text, type: 'water', note: '' },
    );
  }),
  editPlace: defineChange('edit', 'places', ({ session, id, text }) =>
    session.records.places.updateRecord(id, { name: text }),
  ),
  deletePlace: defineChange('deletion', 'places', ({ session, id }) =>
    session.records.places.deleteRecords([id]),
  ),

  editOvernightStop: defineChange('edit', 'stageLogs', ({ session, id, text }) =>
    session.records.stageLogs.updateRecord(id, { overnightPlace: text }),
  ),

  async addPost(simulation) {
    // The server applies its rate limit in real time, in which the whole run is one day.
    const posts = simulation.model.listItems().filter(({ kind }) => kind === 'bulletinPosts');
    if (posts.length < MAX_POSTS_PER_DAY) await publishPost(simulation);
  },
  deletePost: defineChange('deletion', 'bulletinPosts', ({ session, id }) =>
    deletePost(session, id),
  ),

  sendMessage: defineCreation('messages', ({ session, pairId, text }) =>
    sendMessage(session, pairId, text),
  ),
} satisfies Record<string, Step>;
