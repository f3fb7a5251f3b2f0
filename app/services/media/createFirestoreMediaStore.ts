// SKELETON(photos)
import type { FirebaseClients } from '../firebase/createFirebaseClients';
import type { MediaStore } from './MediaStore';
export function createFirestoreMediaStore(_dependencies: FirebaseClients): MediaStore {
  return {};
}
