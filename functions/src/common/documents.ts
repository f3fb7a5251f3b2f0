import {
  buildCustomRoute,
  customRouteSchema,
  userSchema,
  type OwnedRecord,
  type Route,
  type User,
  type Walk,
} from '@vieira/core';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type * as z from 'zod';
import type { FunctionServices } from '../FunctionServices';
import { hashText } from './tokens';

/** Returns the record in `snapshot`, or null if it is missing, a tombstone or malformed. */
export function parseRecord<Item>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Item>,
): Item | null {
  if (snapshot.get('deleted') !== false) return null;
  return schema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? null;
}

/** Returns the Firestore fields of an owned record. Phones pull it by `syncedAt`. */
export function createRecordDocument({ id, ...fields }: OwnedRecord) {
  return { ...fields, deleted: false, syncedAt: FieldValue.serverTimestamp() };
}

export async function fetchUser(firestore: Firestore, userId: string): Promise<User | null> {
  const snapshot = await firestore.collection('users').doc(userId).get();
  return userSchema.safeParse(snapshot.data()).data ?? null;
}

export async function fetchUserInTransaction(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<User | null> {
  const snapshot = await transaction.get(firestore.collection('users').doc(userId));
  return userSchema.safeParse(snapshot.data()).data ?? null;
}

/** Returns the walk's catalog route, or its owner's custom route. */
export async function fetchWalkRoute(
  { catalog, firestore }: FunctionServices,
  { routeId, ownerId }: Pick<Walk, 'routeId' | 'ownerId'>,
): Promise<Route | null> {
  const catalogRoute = catalog.getRoute(routeId);
  if (catalogRoute) return catalogRoute;
  const snapshot = await firestore.collection('routes').doc(routeId).get();
  const customRoute = parseRecord(snapshot, customRouteSchema);
  return customRoute?.ownerId === ownerId ? buildCustomRoute(customRoute) : null;
}

/** The marker of a deleted account. Its id is a hash, so that the user's id is stored nowhere. */
export function getDeletedAccountReference(
  firestore: Firestore,
  userId: string,
): DocumentReference {
  return firestore.collection('deletedAccounts').doc(hashText(userId));
}
