// SKELETON(trail)
import type { FirebaseClients } from '../firebase/createFirebaseClients';
import type { MessageBackend } from './MessageBackend';
export function createFirestoreMessageBackend(_dependencies: FirebaseClients): MessageBackend {
  return {};
}
