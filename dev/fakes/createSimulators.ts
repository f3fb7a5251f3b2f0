import type { KeyValueStorage } from '../../app/services/storage/KeyValueStorage';
import { createFakeBilling } from '../../test/fakes/createFakeBilling';
import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeHealthStore } from './createFakeHealthStore';
import { createFakeLocationService } from './createFakeLocationService';
import { createFakePushService } from './createFakePushService';
import { createFakeQrScanner } from './createFakeQrScanner';

/** The stand-ins that the control panel and the tests drive. */
export function createSimulators(storage: KeyValueStorage) {
  const clock = createFakeClock();
  return {
    billing: createFakeBilling({ storage }),
    clock,
    connectivity: createFakeConnectivity(),
    healthStore: createFakeHealthStore(),
    location: createFakeLocationService({ clock, storage }),
    push: createFakePushService({ storage }),
    qrScanner: createFakeQrScanner(),
  };
}

export type Simulators = ReturnType<typeof createSimulators>;
