import { FieldValue } from 'firebase-admin/firestore';
import { createFollowApp } from '../../functions/src/followers/createFollowApp';
import { seedFollowedWalk } from '../utils/followerFixtures';
import { createIsolatedServices } from '../utils/functionsHarness';
import type { AccountWithWalkOptions } from '../utils/seedAccountWithWalk';

/** Seeds a followed walk in its own project and returns a client for its link. */
export async function createFollowHarness(options?: AccountWithWalkOptions) {
  const services = createIsolatedServices();
  const seeded = await seedFollowedWalk(services, options);
  const app = createFollowApp(services);
  const sendRequest = async (subpath = '', init?: RequestInit) =>
    app.request(`/${seeded.token}${subpath}`, init);

  return {
    ...seeded,
    services,
    app,
    sendRequest,
    fetchText: async (subpath = '', init?: RequestInit) =>
      (await sendRequest(subpath, init)).text(),
    submitMessage: (fields: Record<string, string> = {}) =>
      sendRequest('', {
        method: 'POST',
        body: new URLSearchParams({
          submissionId: 'form',
          senderName: 'Mum',
          text: 'Hi',
          ...fields,
        }),
      }),
    updateDocument: (path: string, changes: object) => services.firestore.doc(path).update(changes),
    writeTombstone: (path: string) =>
      services.firestore.doc(path).set({
        ownerId: seeded.walk.ownerId,
        deleted: true,
        syncedAt: FieldValue.serverTimestamp(),
      }),
  };
}

export type FollowHarness = Awaited<ReturnType<typeof createFollowHarness>>;
