import { getPointAtKm, type Photo, type Place, type User, type Walk } from '@vieira/core';
import { chunk, range } from 'es-toolkit';
import { buildDemoWalk, type DemoWalk } from '../../dev/seed/buildDemoWalk';
import { seedInvite } from '../../dev/seed/seedFollowers';
import { seedAccount, seedRecords, seedWalk, type AdminClients } from '../../dev/seed/seedRecords';

export interface FollowedWalkOptions extends Partial<Parameters<typeof buildDemoWalk>[0]> {
  user?: Partial<User>;
  getWalkChanges?: (walk: Walk) => Partial<Walk>;
}

/** Seeds an account and a walk with no invite. */
export async function seedUnfollowedWalk(
  clients: AdminClients,
  { user, getWalkChanges, ...walkOptions }: FollowedWalkOptions = {},
) {
  const account = await seedAccount(clients, user);
  const demoWalk = buildDemoWalk({ ownerId: account.userId, ...walkOptions });
  const walk = { ...demoWalk.walk, ...getWalkChanges?.(demoWalk.walk) };
  await seedWalk(clients, { ...demoWalk, walk });
  return { ...demoWalk, account, walk };
}

export async function seedFollowedWalk(clients: AdminClients, options?: FollowedWalkOptions) {
  const seeded = await seedUnfollowedWalk(clients, options);
  return { ...seeded, ...(await seedInvite(clients, seeded.walk)) };
}

/** Seeds a place in the middle of the last logged stage. */
export async function seedWalkPlace(
  clients: AdminClients,
  { walk, route, stageLogs }: DemoWalk,
  fields: Partial<Place> = {},
): Promise<Place> {
  const stageLog = stageLogs.at(-1);
  if (!stageLog) throw new Error(`Walk "${walk.id}" has no stage log`);
  const [lon, lat] = getPointAtKm(route.line, stageLog.endKm - stageLog.km / 2);
  const place: Place = {
    id: crypto.randomUUID(),
    ownerId: walk.ownerId,
    updatedAt: stageLog.endedAt,
    createdAt: stageLog.endedAt,
    walkId: walk.id,
    date: stageLog.date,
    name: 'Fountain by the oak',
    type: 'water',
    note: '',
    lon,
    lat,
    ...fields,
  };
  await seedRecords(clients, 'places', [place]);
  return place;
}

/** Seeds photo records without their images, oldest first. */
export async function seedPhotoRecords(
  clients: AdminClients,
  walk: Walk,
  date: string,
  count: number,
  fields: Partial<Photo> = {},
): Promise<Photo[]> {
  const photos = range(count).map((index) => ({
    id: crypto.randomUUID(),
    ownerId: walk.ownerId,
    updatedAt: 0,
    walkId: walk.id,
    url: 'uploaded',
    lon: null,
    lat: null,
    width: 1600,
    height: 1200,
    takenAt: Date.parse(date) + index,
    date,
    ...fields,
  }));
  for (const batch of chunk(photos, 500)) await seedRecords(clients, 'photos', batch);
  return photos;
}
