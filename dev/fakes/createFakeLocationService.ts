// SKELETON(walk)
import type { Clock } from '@vieira/core';
import type { KeyValueStorage } from '../../app/services/storage/KeyValueStorage';
import type { LocationService } from '../../app/services/location/LocationService';
export function createFakeLocationService(_dependencies: {
  clock: Clock;
  storage: KeyValueStorage;
}): LocationService {
  return {};
}
