import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';

/** Returns Admin SDK clients for the emulators. Each `projectId` has its own data. */
export function getAdminClients(projectId = PROJECT_ID): { auth: Auth; firestore: Firestore } {
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
