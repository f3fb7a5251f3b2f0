import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { createBackendServices } from '../../app/services/createBackendServices';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { createEmulatorClients } from '../../dev/createEmulatorClients';
import { createTestServices } from './createTestServices';

// The SDK logs each denied request in full, including those that the sync queue resolves.
setLogLevel('silent');

/** Returns a fake phone whose backend is the production adapters on the emulators. */
export function createEmulatorServices() {
  const clients = createEmulatorClients(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
  return {
    ...createTestServices(),
    ...createBackendServices(clients),
    closeConnections: () => deleteApp(clients.auth.app),
  };
}
