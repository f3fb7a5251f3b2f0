import { getPointAtKm, type Photo, type Place, type Walk } from '@vieira/core';
import { chunk, range } from 'es-toolkit';
import type { DemoWalk } from '../../dev/seed/buildDemoWalk';
import { seedInvite } from '../../dev/seed/seedFollowers';
import { seedRecords, type AdminClients } from '../../dev/seed/seedRecords';
import { buildPhoto, buildPlace } from './recordBuilders';
import { seedAccountWithWalk, type AccountWithWalkOptions } from './seedAccountWithWalk';

export async function seedFollowedWalk(clients: AdminClients, options?: AccountWithWalkOptions) {
  const seeded = await seedAccountWithWalk(clients, options);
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
  const { date, endedAt } = stageLog;
  const place = buildPlace(walk, { lon, lat, date, createdAt: endedAt, ...fields });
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
  const photos = range(count).map((index) =>
    buildPhoto(walk, { date, takenAt: Date.parse(date) + index, ...fields }),
  );
  for (const batch of chunk(photos, 500)) await seedRecords(clients, 'photos', batch);
  return photos;
}
