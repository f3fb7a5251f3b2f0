import AsyncStorage from '@react-native-async-storage/async-storage';
import { catalog } from '@vieira/catalog';
import { browserLocalPersistence } from 'firebase/auth';
import { v4 as createUuid } from 'uuid';
import { createBackendServices } from '../../app/services/createBackendServices';
import { createExpoDeviceService } from '../../app/services/device/createExpoDeviceService';
import type { Services } from '../../app/services/Services';
import { createFakeBilling } from '../../test/fakes/createFakeBilling';
import { createEmulatorClients } from '../createEmulatorClients';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeConnectivity } from '../fakes/createFakeConnectivity';
import { createFakeHealthStore } from '../fakes/createFakeHealthStore';
import { createFakeLocationService } from '../fakes/createFakeLocationService';
import { createFakePushService } from '../fakes/createFakePushService';
import { createFakeOfflineMaps } from '../fakes/map/createFakeOfflineMaps';
import { createMapLibreMapView } from '../fakes/map/createMapLibreMapView';
import { createBrowserDocumentPicker } from './createBrowserDocumentPicker';
import { createBrowserPhotoServices } from './createBrowserPhotoServices';
import { createBrowserQrScanner } from './createBrowserQrScanner';
import { createBrowserSharing } from './createBrowserSharing';

export function createPreviewServices() {
  const storage = AsyncStorage;
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const offlineMaps = createFakeOfflineMaps({ storage, connectivity });
  const clients = createEmulatorClients(window.location.hostname, browserLocalPersistence);
  return {
    ...createBackendServices(clients),
    ...createBrowserPhotoServices(),
    billing: createFakeBilling({ storage }),
    catalog,
    clock,
    connectivity,
    createId: () => createUuid(),
    device: createExpoDeviceService(),
    documentPicker: createBrowserDocumentPicker(),
    healthStore: createFakeHealthStore(),
    location: createFakeLocationService({ clock, storage }),
    MapView: createMapLibreMapView({ offlineMaps, connectivity, catalog }),
    offlineMaps,
    push: createFakePushService(),
    qrScanner: createBrowserQrScanner(),
    sharing: createBrowserSharing(),
    storage,
  } satisfies Services;
}
