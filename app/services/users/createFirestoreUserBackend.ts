import { userSchema } from '@vieira/core';
import { doc, onSnapshot } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { awaitResponse, convertFirebaseError } from '../firebase/awaitResponse';
import type { FirebaseClients } from '../firebase/createFirebaseClients';
import type { UserBackend } from './UserBackend';

export function createFirestoreUserBackend({
  firestore,
  liteFirestore,
}: FirebaseClients): UserBackend {
  return {
    async fetchOrCreateUser(userId, initialFields) {
      const reference = lite.doc(liteFirestore, 'users', userId);
      const snapshot = await awaitResponse(lite.getDoc(reference));
      if (!snapshot.exists()) await awaitResponse(lite.setDoc(reference, initialFields));
      return userSchema.parse(snapshot.data() ?? initialFields);
    },

    // The transaction fails if any later update changed `syncedAt`, so a request that timed out
    // cannot arrive afterwards and make a hidden user visible.
    updateUser: (userId, changes) =>
      awaitResponse(
        lite.runTransaction(
          liteFirestore,
          async (transaction) => {
            const reference = lite.doc(liteFirestore, 'users', userId);
            await awaitResponse(transaction.get(reference));
            transaction.update(reference, { ...changes, syncedAt: lite.serverTimestamp() });
            if (changes.visibleOnTrail === false) {
              transaction.delete(lite.doc(liteFirestore, 'presence', userId));
            }
          },
          { maxAttempts: 1 },
        ),
      ),

    watchUser: (userId, onData, onError) =>
      onSnapshot(
        doc(firestore, 'users', userId),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.exists() && !snapshot.metadata.fromCache) {
            onData(userSchema.parse(snapshot.data()));
          }
        },
        (error) => onError(convertFirebaseError(error)),
      ),
  };
}
