import { catalog } from '@vieira/catalog';
import { randomUUID } from 'node:crypto';
import type { MapView } from '../../app/services/map/MapView';
import type { Services } from '../../app/services/Services';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createSimulators } from '../../dev/fakes/createSimulators';
import { createFakeOfflineMaps } from '../../dev/fakes/map/createFakeOfflineMaps';
import { createFakeAuthService } from '../fakes/createFakeAuthService';
import { createFakeDeviceService } from '../fakes/createFakeDeviceService';
import { createFakeDocumentPicker } from '../fakes/createFakeDocumentPicker';
import { createFakeFunctionClient } from '../fakes/createFakeFunctionClient';
import { createFakeMediaStore } from '../fakes/createFakeMediaStore';
import { createFakeMessageBackend } from '../fakes/createFakeMessageBackend';
import { createFakePhotoServices } from '../fakes/createFakePhotoServices';
import { createFakeRecordBackend } from '../fakes/createFakeRecordBackend';
import { createFakeSharing } from '../fakes/createFakeSharing';
import { createFakeTrailBackend } from '../fakes/createFakeTrailBackend';
import { createFakeUserBackend } from '../fakes/createFakeUserBackend';

const EmptyMapView: MapView = () => null;

/** Returns one phone and its own server, all in memory. It imports no React Native module. */
export function createTestServices() {
  const storage = createFakeStorage();
  const simulators = createSimulators(storage);
  const { clock, connectivity } = simulators;
  const recordBackend = createFakeRecordBackend();
  return {
    ...simulators,
    ...createFakePhotoServices(),
    auth: createFakeAuthService(),
    catalog,
    createId: (): string => randomUUID(),
    device: createFakeDeviceService(),
    documentPicker: createFakeDocumentPicker(),
    functionClient: createFakeFunctionClient(),
    MapView: EmptyMapView,
    mediaStore: createFakeMediaStore({ recordBackend }),
    messageBackend: createFakeMessageBackend({ clock }),
    offlineMaps: createFakeOfflineMaps({ storage, connectivity }),
    recordBackend,
    sharing: createFakeSharing(),
    storage,
    trailBackend: createFakeTrailBackend(),
    userBackend: createFakeUserBackend(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
