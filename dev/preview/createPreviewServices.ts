import AsyncStorage from '@react-native-async-storage/async-storage';
import { catalog } from '@vieira/catalog';
import { browserLocalPersistence } from 'firebase/auth';
import { v4 as createUuid } from 'uuid';
import { createBackendServices } from '../../app/services/createBackendServices';
import { createExpoDeviceService } from '../../app/services/device/createExpoDeviceService';
import type { Services } from '../../app/services/Services';
import { createEmulatorClients } from '../createEmulatorClients';
import { addUploadFailureControl } from '../fakes/addUploadFailureControl';
import { createSimulators } from '../fakes/createSimulators';
import { createFakeOfflineMaps } from '../fakes/map/createFakeOfflineMaps';
import { createMapLibreMapView } from '../fakes/map/createMapLibreMapView';
import { createBrowserDocumentPicker } from './createBrowserDocumentPicker';
import { createBrowserPhotoServices } from './createBrowserPhotoServices';
import { createBrowserQrScanner } from './createBrowserQrScanner';
import { createBrowserSharing } from './createBrowserSharing';

export function createPreviewServices() {
  const storage = AsyncStorage;
  const simulators = createSimulators(storage);
  const { connectivity } = simulators;
  const offlineMaps = createFakeOfflineMaps({ storage, connectivity });
  const clients = createEmulatorClients(window.location.hostname, browserLocalPersistence);
  const backend = createBackendServices(clients);
  return {
    ...backend,
    ...simulators,
    ...createBrowserPhotoServices(),
    catalog,
    createId: () => createUuid(),
    device: createExpoDeviceService(),
    documentPicker: createBrowserDocumentPicker(),
    MapView: createMapLibreMapView({ offlineMaps, connectivity, catalog }),
    mediaStore: addUploadFailureControl(backend.mediaStore),
    offlineMaps,
    qrScanner: createBrowserQrScanner(),
    sharing: createBrowserSharing(),
    storage,
  } satisfies Services;
}
