import type { HealthStore } from './HealthStore';

/** Implemented with HealthKit in the `.ios` file and with Health Connect in the `.android` file. */
export function createHealthStore(): HealthStore;
