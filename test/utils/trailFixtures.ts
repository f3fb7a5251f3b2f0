import {
  findStageAtKm,
  isInKmRange,
  systemClock,
  type KmRange,
  type Person,
  type User,
} from '@vieira/core';
import { getCatalogRoute } from '../../dev/seed/getCatalogRoute';
import { seedConnection, seedConnectToken } from '../../dev/seed/seedConnections';
import { seedAccount, type AdminClients, type TestAccount } from '../../dev/seed/seedRecords';
import { seedPost, seedPresence } from '../../dev/seed/seedTrail';
import type { AbuseReport } from '../../functions/src/connections/abuseReport';
import { setUserBlocked } from '../../functions/src/connections/setUserBlocked';
import { seedAccountWithWalk } from './seedAccountWithWalk';

/** Creates an account with an active walk whose progress is `kmAlong`. */
export async function seedTrailWalker(
  clients: AdminClients,
  { routeId, kmAlong, ...userFields }: Partial<User> & { routeId: string; kmAlong: number },
): Promise<TestAccount & { walkId: string }> {
  const { account, walk } = await seedAccountWithWalk(clients, {
    user: userFields,
    routeId,
    firstStageOrder: findStageAtKm(getCatalogRoute(routeId), kmAlong)?.order,
    walkedStageCount: 0,
    getWalkChanges: () => ({ progress: { kmAlong, recordedAt: Date.now(), isOffRoute: false } }),
  });
  return { ...account, walkId: walk.id };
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

/** Both users must have a user document. Like a real block, it deletes their connection. */
export async function seedBlock(
  { firestore }: AdminClients,
  ownerId: string,
  blockedUserId: string,
): Promise<void> {
  const request = { userId: blockedUserId, isBlocked: true };
  await setUserBlocked({ firestore, clock: systemClock }, ownerId, request);
}

async function seedAbuseReport(
  { firestore }: AdminClients,
  reporterId: string,
  reported: Person,
): Promise<void> {
  const report: AbuseReport = {
    id: crypto.randomUUID(),
    reporterId,
    reportedUserId: reported.userId,
    reportedName: reported.displayName,
    postId: null,
    reason: 'spam',
    details: '',
    evidence: [],
    createdAt: Date.now(),
  };
  await firestore.collection('abuseReports').doc(report.id).set(report);
}

/** Puts `person`, who has a user document, in every role of every Trail and connection collection. */
export async function seedEveryTrailCollection(
  clients: AdminClients,
  person: Person,
): Promise<void> {
  const connectedUser = await seedAccount(clients, { displayName: 'Giulia' });
  const blockedUser = await seedAccount(clients, { displayName: 'Rex' });
  const position = { routeId: 'este', kmAlong: 10 };
  await seedPresence(clients, person, position);
  await seedPost(clients, person, { ...position, text: 'The fountain is dry.' });
  await seedConnection(
    clients,
    [person, connectedUser],
    [
      { sender: person, text: 'Buen Camino!', ageMinutes: 2 },
      { sender: connectedUser, text: 'Ultreia!', ageMinutes: 1 },
    ],
  );
  await seedConnectToken(clients, person.userId);
  await seedBlock(clients, person.userId, blockedUser.userId);
  await seedBlock(clients, blockedUser.userId, person.userId);
  await seedAbuseReport(clients, person.userId, blockedUser);
  await seedAbuseReport(clients, blockedUser.userId, person);
}
