import { createFirebaseAuthService } from './auth/createFirebaseAuthService';
import type { FirebaseClients } from './firebase/createFirebaseClients';
import { createFirebaseFunctionClient } from './functionClient/createFirebaseFunctionClient';
import { createFirestoreMediaStore } from './media/createFirestoreMediaStore';
import { createFirestoreMessageBackend } from './messages/createFirestoreMessageBackend';
import { createFirestoreRecordBackend } from './records/createFirestoreRecordBackend';
import type { BackendServices } from './Services';
import { createFirestoreTrailBackend } from './trail/createFirestoreTrailBackend';
import { createFirestoreUserBackend } from './users/createFirestoreUserBackend';

export function createBackendServices(clients: FirebaseClients): BackendServices {
  return {
    auth: createFirebaseAuthService(clients),
    functionClient: createFirebaseFunctionClient(clients),
    mediaStore: createFirestoreMediaStore(clients),
    messageBackend: createFirestoreMessageBackend(clients),
    recordBackend: createFirestoreRecordBackend(clients),
    trailBackend: createFirestoreTrailBackend(clients),
    userBackend: createFirestoreUserBackend(clients),
  };
}
