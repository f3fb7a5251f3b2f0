import { expect } from '@playwright/test';
import type { OwnedCollection } from '@vieira/core';
import type { AdminClients } from '../../../dev/seed/seedRecords';

/** Returns the server's documents of `ownerId`, tombstones included. */
export async function fetchRecords(
  { firestore }: AdminClients,
  collection: OwnedCollection,
  ownerId: string,
) {
  const { docs } = await firestore.collection(collection).where('ownerId', '==', ownerId).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

export async function fetchOnlyRecord(
  admin: AdminClients,
  collection: OwnedCollection,
  ownerId: string,
) {
  const records = await fetchRecords(admin, collection, ownerId);
  expect(records).toHaveLength(1);
  return records[0];
}
