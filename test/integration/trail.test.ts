import { getOtherMember } from '@vieira/core';
import { range } from 'es-toolkit';
import { connectionCache } from '../../app/controllers/connections/connectionStores';
import {
  fetchOlderMessages,
  loadHistory,
} from '../../app/controllers/connections/messageHistories';
import type { Session } from '../../app/controllers/session/Session';
import { getRowCountStore, peopleCache, postCache } from '../../app/controllers/trail/trailStores';
import { chooseTrailVisibility } from '../../app/controllers/trail/trailVisibility';
import { watchPeople } from '../../app/controllers/trail/watchPeople';
import { watchPosts } from '../../app/controllers/trail/watchPosts';
import { getAdminClients } from '../../dev/adminClients';
import { getCatalogRoute } from '../../dev/seed/getCatalogRoute';
import { seedConnection } from '../../dev/seed/seedConnections';
import { seedAccount } from '../../dev/seed/seedRecords';
import { seedPost, seedPresence } from '../../dev/seed/seedTrail';
import { startEmulatorSession } from '../utils/startEmulatorSession';
import { clearRouteSection, seedTrailWalker } from '../utils/trailFixtures';
import { waitUntil } from '../utils/waitUntil';

const admin = getAdminClients();
const position = { routeId: 'plata', kmAlong: 500 };

/** Opens a list for a new walker, with room for every row. */
async function openList(watchList: typeof watchPeople): Promise<Session> {
  const { session } = await startEmulatorSession(await seedTrailWalker(admin, position));
  getRowCountStore(session).setState({ ahead: 100, behind: 100, village: 100, posts: 100 });
  const routePosition = { route: getCatalogRoute(position.routeId), kmAlong: position.kmAlong };
  await new Promise<void>((onLive, onError) => {
    session.addCleanup(watchList(session, routePosition, { onLive, onError }));
  });
  return session;
}

describe('lists', () => {
  beforeEach(() => clearRouteSection(admin, position.routeId, { minKm: 470, maxKm: 530 }));

  /** Opens a viewer's list, then makes another walker visible and waits for a row. */
  async function showWalker() {
    const viewerStore = peopleCache.getStore(await openList(watchPeople));
    const listUserIds = () => viewerStore.getState().people.map(({ userId }) => userId);
    const { session } = await startEmulatorSession(
      await seedTrailWalker(admin, { ...position, kmAlong: 497 }),
    );
    await chooseTrailVisibility(session, true);
    await waitUntil(() => listUserIds().length > 0);
    return { session, listUserIds };
  }

  it('shows a walker who becomes visible', async () => {
    const { session, listUserIds } = await showWalker();
    expect(listUserIds()).toEqual([session.userId]);
  });

  it('removes a walker who hides', async () => {
    const { session, listUserIds } = await showWalker();
    await chooseTrailVisibility(session, false);
    await waitUntil(() => !listUserIds().includes(session.userId));
    expect(listUserIds()).toEqual([]);
  });

  it('pages through every fresh walker at one km', async () => {
    await Promise.all(
      range(60).map((index) =>
        seedPresence(
          admin,
          { userId: `paged-${index}`, displayName: 'Jonas' },
          { ...position, kmAlong: 495, ageMinutes: index < 40 ? 1 : 13 * 60 },
        ),
      ),
    );
    expect(peopleCache.getStore(await openList(watchPeople)).getState().people).toHaveLength(40);
  });

  it('pages through every post in range', async () => {
    const author = { userId: 'jonas', displayName: 'Jonas' };
    await Promise.all(
      range(470, 531).map((kmAlong) =>
        seedPost(admin, author, { ...position, kmAlong, text: 'Mud' }),
      ),
    );
    expect(postCache.getStore(await openList(watchPosts)).getState().posts).toHaveLength(51);
  });
});

describe('conversations', () => {
  async function openConversation(messageCount: number) {
    const anna = await seedAccount(admin);
    const bruno = await seedAccount(admin, { displayName: 'Bruno' });
    const messages = range(messageCount).map((index) => ({
      sender: bruno,
      text: String(index),
      ageMinutes: messageCount - index,
    }));
    const { pairId } = await seedConnection(admin, [anna, bruno], messages);
    return { ...(await startEmulatorSession(anna)), bruno, pairId };
  }

  it('returns the stored message for a repeated write', async () => {
    const { services, session, pairId } = await openConversation(0);
    const fields = { id: services.createId(), pairId, senderId: session.userId, text: 'Hola' };
    const message = await services.messageBackend.createMessage(fields);
    expect(await services.messageBackend.createMessage(fields)).toEqual(message);
  });

  it('pages back through the whole history', async () => {
    const { session, pairId } = await openConversation(45);
    await waitUntil(async () => (await loadHistory(session, pairId)).hasOlderMessages);
    await fetchOlderMessages(session, pairId);
    const { messages } = await loadHistory(session, pairId);
    expect(messages.map(({ text }) => text)).toEqual(range(45).map(String));
  });

  it("receives the other member's new name", async () => {
    const { session, bruno } = await openConversation(0);
    await admin.firestore.doc(`users/${bruno.userId}`).update({ displayName: 'Bruno B.' });
    const listNames = () =>
      connectionCache
        .getStore(session)
        .getState()
        .connections.map((connection) => getOtherMember(connection, session.userId).displayName);
    await waitUntil(() => listNames().some((name) => name !== bruno.displayName));
    expect(listNames()).toEqual(['Bruno B.']);
  });
});
