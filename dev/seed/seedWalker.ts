import { findStageAtKm, isInKmRange, type KmRange, type User } from '@vieira/core';
import { buildDemoWalk } from './buildDemoWalk';
import { seedAccount, seedWalk, type AdminClients, type TestAccount } from './seedRecords';
import { getCatalogRoute } from './seedTrail';

/** Creates an account with an active walk whose progress is `kmAlong`. */
export async function seedWalker(
  clients: AdminClients,
  { routeId, kmAlong, ...userFields }: Partial<User> & { routeId: string; kmAlong: number },
): Promise<TestAccount & { walkId: string }> {
  const account = await seedAccount(clients, userFields);
  const demoWalk = buildDemoWalk({
    ownerId: account.userId,
    routeId,
    firstStageOrder: findStageAtKm(getCatalogRoute(routeId), kmAlong)?.order,
    walkedStageCount: 0,
  });
  demoWalk.walk.progress = { kmAlong, recordedAt: Date.now(), isOffRoute: false };
  await seedWalk(clients, demoWalk);
  return { ...account, walkId: demoWalk.walk.id };
}

/** Deletes the people and posts that an earlier run left on a section of a route. */
export async function clearRouteSection(
  { firestore }: AdminClients,
  routeId: string,
  section: KmRange,
): Promise<void> {
  const writer = firestore.bulkWriter({ throttling: false });
  for (const collection of ['presence', 'bulletinPosts']) {
    const { docs } = await firestore
      .collection(collection)
      .where('routeId', '==', routeId)
      .select('kmAlong')
      .get();
    for (const snapshot of docs) {
      if (isInKmRange(Number(snapshot.get('kmAlong')), section)) void writer.delete(snapshot.ref);
    }
  }
  await writer.close();
}
