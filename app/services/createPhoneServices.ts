import AsyncStorage from '@react-native-async-storage/async-storage';
import { catalog } from '@vieira/catalog';
import { systemClock } from '@vieira/core';
import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';
import { createUnavailableBilling } from './billing/createUnavailableBilling';
import { createNetInfoConnectivity } from './connectivity/createNetInfoConnectivity';
import { createExpoDeviceService } from './device/createExpoDeviceService';
import { createExpoDocumentPicker } from './documents/createExpoDocumentPicker';
import { createExpoFileStore } from './files/createExpoFileStore';
import { createHealthStore } from './health/createHealthStore';
import { createExpoLocationService } from './location/createExpoLocationService';
import { createExpoImageProcessor } from './photos/createExpoImageProcessor';
import { createExpoPhotoPicker } from './photos/createExpoPhotoPicker';
import { createExpoPushService } from './push/createExpoPushService';
import { createExpoQrScanner } from './qr/createExpoQrScanner';
import type { PhoneServices } from './Services';
import { createExpoSharing } from './sharing/createExpoSharing';

export function createPhoneServices(): PhoneServices {
  return {
    billing: createUnavailableBilling(),
    catalog,
    clock: systemClock,
    connectivity: createNetInfoConnectivity(),
    // Hermes has no global `crypto`, which uuid uses by default.
    createId: () => createUuid({ random: getRandomBytes(16) }),
    device: createExpoDeviceService(),
    documentPicker: createExpoDocumentPicker(),
    fileStore: createExpoFileStore(),
    healthStore: createHealthStore(),
    imageProcessor: createExpoImageProcessor(),
    location: createExpoLocationService(),
    photoPicker: createExpoPhotoPicker(),
    push: createExpoPushService(),
    qrScanner: createExpoQrScanner(),
    sharing: createExpoSharing(),
    storage: AsyncStorage,
  };
}
