import { bulletinPostSchema, PRESENCE_LIFETIME_MS, presenceSchema } from '@vieira/core';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { deleteDoc, doc, setDoc } from 'firebase/firestore/lite';
import { awaitResponse } from '../firebase/awaitResponse';
import { createDocumentWatcher } from '../firebase/createDocumentWatcher';
import type { FirebaseClients } from '../firebase/createFirebaseClients';
import type { PostQuery, PresenceQuery, TrailBackend } from './TrailBackend';

export function createFirestoreTrailBackend({
  firestore,
  liteFirestore,
}: FirebaseClients): TrailBackend {
  function queryKmRange(
    path: string,
    { routeId, minKm, maxKm, pageSize }: PresenceQuery | PostQuery,
  ) {
    return query(
      collection(firestore, path),
      where('routeId', '==', routeId),
      where('kmAlong', '>=', minKm),
      where('kmAlong', '<=', maxKm),
      limit(pageSize),
    );
  }

  function queryPresence(page: PresenceQuery) {
    const { after, kmOrder, now } = page;
    return query(
      queryKmRange('presence', page),
      where('updatedAt', '>', now - PRESENCE_LIFETIME_MS),
      orderBy('kmAlong', kmOrder),
      orderBy('updatedAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(after ? [startAfter(after.kmAlong, after.updatedAt, after.userId)] : []),
    );
  }

  function queryPosts(page: PostQuery) {
    const { after, now } = page;
    return query(
      queryKmRange('bulletinPosts', page),
      where('expiresAt', '>', now),
      orderBy('expiresAt', 'desc'),
      orderBy('kmAlong'),
      orderBy(documentId()),
      ...(after ? [startAfter(after.expiresAt, after.kmAlong, after.id)] : []),
    );
  }

  return {
    writePresence: (presence) =>
      awaitResponse(setDoc(doc(liteFirestore, 'presence', presence.userId), presence)),
    deletePresence: (userId) => awaitResponse(deleteDoc(doc(liteFirestore, 'presence', userId))),
    watchPresence: createDocumentWatcher(presenceSchema, queryPresence),
    watchPosts: createDocumentWatcher(bulletinPostSchema, queryPosts),
  };
}
