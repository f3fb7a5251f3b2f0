// SKELETON(trail)
import type { FirebaseClients } from '../firebase/createFirebaseClients';
import type { TrailBackend } from './TrailBackend';
export function createFirestoreTrailBackend(_dependencies: FirebaseClients): TrailBackend {
  return {};
}
