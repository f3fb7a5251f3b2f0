import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../app/services/firebase/createFirebaseClients';
import { getFunctionsUrl, PORTS, PROJECT_ID } from './addresses';

export function createEmulatorClients(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const options = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
  const clients = createFirebaseClients(
    { options, functionsUrl: getFunctionsUrl(host), appName },
    persistence,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  lite.connectFirestoreEmulator(clients.liteFirestore, host, PORTS.firestore);
  return clients;
}
