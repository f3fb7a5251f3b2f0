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

    updateUser(userId, changes) {
      const batch = lite.writeBatch(liteFirestore);
      batch.update(lite.doc(liteFirestore, 'users', userId), changes);
      // One batch, so that a hidden user is never left on the Trail.
      if (changes.visibleOnTrail === false) {
        batch.delete(lite.doc(liteFirestore, 'presence', userId));
      }
      return awaitResponse(batch.commit());
    },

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
