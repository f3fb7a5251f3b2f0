import type { Place } from '@vieira/core';
import { buildDemoPlaces } from './buildDemoPlaces';
import type { DemoWalk } from './buildDemoWalk';
import { seedRecords, type AdminClients } from './seedRecords';

export async function seedPlaces(clients: AdminClients, demoWalk: DemoWalk): Promise<Place[]> {
  const places = buildDemoPlaces(demoWalk);
  await seedRecords(clients, 'places', places);
  return places;
}
