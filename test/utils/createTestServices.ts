import { catalog } from '@vieira/catalog';
import { randomUUID } from 'node:crypto';
import type { MapView } from '../../app/services/map/MapView';
import type { Services } from '../../app/services/Services';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeConnectivity } from '../../dev/fakes/createFakeConnectivity';
import { createFakeHealthStore } from '../../dev/fakes/createFakeHealthStore';
import { createFakeLocationService } from '../../dev/fakes/createFakeLocationService';
import { createFakeMediaStore } from '../../dev/fakes/createFakeMediaStore';
import { createFakePushService } from '../../dev/fakes/createFakePushService';
import { createFakeQrScanner } from '../../dev/fakes/createFakeQrScanner';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createFakeOfflineMaps } from '../../dev/fakes/map/createFakeOfflineMaps';
import { createFakeAuthService } from '../fakes/createFakeAuthService';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { createFakeDeviceService } from '../fakes/createFakeDeviceService';
import { createFakeDocumentPicker } from '../fakes/createFakeDocumentPicker';
import { createFakeFunctionClient } from '../fakes/createFakeFunctionClient';
import { createFakeMessageBackend } from '../fakes/createFakeMessageBackend';
import { createFakePhotoServices } from '../fakes/createFakePhotoServices';
import { createFakeRecordBackend } from '../fakes/createFakeRecordBackend';
import { createFakeSharing } from '../fakes/createFakeSharing';
import { createFakeTrailBackend } from '../fakes/createFakeTrailBackend';
import { createFakeUserBackend } from '../fakes/createFakeUserBackend';

const EmptyMapView: MapView = () => null;

/** Returns one phone and its own server, all in memory. It imports no React Native module. */
export function createTestServices() {
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const storage = createFakeStorage();
  const recordBackend = createFakeRecordBackend();
  return {
    ...createFakePhotoServices(),
    auth: createFakeAuthService(),
    billing: createFakeBilling({ storage }),
    catalog,
    clock,
    connectivity,
    createId: (): string => randomUUID(),
    device: createFakeDeviceService(),
    documentPicker: createFakeDocumentPicker(),
    functionClient: createFakeFunctionClient(),
    healthStore: createFakeHealthStore(),
    location: createFakeLocationService({ clock, storage }),
    MapView: EmptyMapView,
    mediaStore: createFakeMediaStore({ recordBackend }),
    messageBackend: createFakeMessageBackend({ clock }),
    offlineMaps: createFakeOfflineMaps({ storage, connectivity }),
    push: createFakePushService(),
    qrScanner: createFakeQrScanner(),
    recordBackend,
    sharing: createFakeSharing(),
    storage,
    trailBackend: createFakeTrailBackend(),
    userBackend: createFakeUserBackend(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
