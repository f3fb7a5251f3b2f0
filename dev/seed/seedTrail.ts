import {
  buildPost,
  DAY_MS,
  findNextStageEnd,
  findVillageName,
  MINUTE_MS,
  roundSharedKm,
  type BulletinPost,
  type Person,
  type Presence,
} from '@vieira/core';
import { clamp } from 'es-toolkit';
import { DEMO_CONNECT_TOKEN } from './demoConnectToken';
import { getCatalogRoute } from './getCatalogRoute';
import { seedConnection, seedConnectToken } from './seedConnections';
import type { AdminClients } from './seedRecords';

interface SeedPosition {
  routeId: string;
  kmAlong: number;
  ageMinutes?: number;
}

function resolvePosition({ routeId, kmAlong, ageMinutes = 0 }: SeedPosition) {
  const route = getCatalogRoute(routeId);
  return {
    route,
    kmAlong: roundSharedKm(clamp(kmAlong, 0, route.totalKm)),
    timestamp: Math.round(Date.now() - ageMinutes * MINUTE_MS),
  };
}

export function buildSeedPresence(
  { userId, displayName }: Person,
  position: SeedPosition,
): Presence {
  const { route, kmAlong, timestamp } = resolvePosition(position);
  const village = findVillageName(route, kmAlong);
  return { userId, displayName, routeId: route.id, kmAlong, village, updatedAt: timestamp };
}

export function buildSeedPost(
  author: Person,
  { id = crypto.randomUUID(), text, ...position }: SeedPosition & { id?: string; text: string },
): BulletinPost {
  const { route, kmAlong, timestamp } = resolvePosition(position);
  const authorFields = { authorId: author.userId, authorName: author.displayName };
  return buildPost(route, { ...authorFields, id, kmAlong, text, createdAt: timestamp });
}

export async function seedPresence(
  { firestore }: AdminClients,
  person: Person,
  position: SeedPosition,
): Promise<void> {
  await firestore
    .collection('presence')
    .doc(person.userId)
    .set(buildSeedPresence(person, position));
}

export async function seedPost(
  { firestore }: AdminClients,
  ...parameters: Parameters<typeof buildSeedPost>
): Promise<BulletinPost> {
  const post = buildSeedPost(...parameters);
  await firestore.collection('bulletinPosts').doc(post.id).set(post);
  return post;
}

const DEMO_POSTS = [
  {
    name: 'Giulia',
    offsetKm: 2,
    ageMinutes: 25,
    text: 'The little café after the stone bridge is open, and it has the loveliest sello so far.',
  },
  {
    name: 'Tomás',
    offsetKm: 4.5,
    ageMinutes: 70,
    text: 'Mucho barro en la bajada del bosque. Id por la izquierda y usad los bastones.',
  },
  {
    name: 'Aoife',
    offsetKm: 9,
    ageMinutes: 190,
    text: 'Shared dinner at the municipal albergue at 19:30. Bring bread or a story. Everyone welcome!',
  },
  {
    name: 'Jonas',
    offsetKm: -6,
    ageMinutes: 44 * 60,
    text: 'Found a blue sun hat by the fountain. I left it on the waymark.',
  },
];

/** Fills the Trail around `viewer`. Its ids are fixed for each route, so a second run replaces the first. */
export async function seedTrail(
  clients: AdminClients,
  viewer: Person,
  { routeId, kmAlong }: SeedPosition,
): Promise<void> {
  const names = ['Giulia', 'Tomás', 'Jonas', 'Min-jun', 'Aoife', 'Claire'];
  const getPilgrim = (displayName: string): Person => ({
    userId: `demo-${routeId}-${names.indexOf(displayName)}`,
    displayName,
  });
  const stageEndKm =
    findNextStageEnd(getCatalogRoute(routeId).stages, roundSharedKm(kmAlong))?.kmAlong ?? kmAlong;
  const positions = [
    { name: 'Giulia', kmAlong: kmAlong + 2, ageMinutes: 4 },
    { name: 'Tomás', kmAlong: kmAlong + 4.5, ageMinutes: 18 },
    { name: 'Jonas', kmAlong: kmAlong - 3, ageMinutes: 7 },
    { name: 'Min-jun', kmAlong: kmAlong - 9.5, ageMinutes: 41 },
    { name: 'Aoife', kmAlong: stageEndKm, ageMinutes: 65 },
    { name: 'Claire', kmAlong: stageEndKm, ageMinutes: 130 },
  ];
  for (const { name, ...position } of positions) {
    const pilgrim = getPilgrim(name);
    const user = { displayName: name, language: 'en', visibleOnTrail: true, createdAt: Date.now() };
    await clients.firestore.collection('users').doc(pilgrim.userId).set(user);
    await seedPresence(clients, pilgrim, { ...position, routeId });
  }
  for (const { name, offsetKm, ...post } of DEMO_POSTS) {
    const author = getPilgrim(name);
    const id = `${author.userId}-post`;
    await seedPost(clients, author, { ...post, id, routeId, kmAlong: kmAlong + offsetKm });
  }

  const giulia = getPilgrim('Giulia');
  await seedConnection(
    clients,
    [viewer, giulia],
    [
      { sender: viewer, text: 'Lovely walking with you today. Buen Camino!', ageMinutes: 1500 },
      {
        sender: giulia,
        text: 'The café after the bridge is open. Best tortilla so far.',
        ageMinutes: 24,
      },
      { sender: viewer, text: 'Save me a slice! Twenty minutes behind you.', ageMinutes: 22 },
      { sender: giulia, text: 'Where are you sleeping tonight?', ageMinutes: 6 },
    ],
  );
  const claire = getPilgrim('Claire');
  await seedConnection(
    clients,
    [viewer, claire],
    [
      { sender: claire, text: 'Thank you for the plasters, you saved my heel.', ageMinutes: 1620 },
      { sender: viewer, text: 'Any time. See you at dinner!', ageMinutes: 1610 },
    ],
  );
  // Dated ahead, so that it stays valid for as long as the demo runs.
  await seedConnectToken(clients, getPilgrim('Tomás').userId, {
    token: DEMO_CONNECT_TOKEN,
    createdAt: Date.now() + 30 * DAY_MS,
  });
}
