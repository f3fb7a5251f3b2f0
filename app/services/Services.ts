import type { Catalog, Clock } from '@vieira/core';
import type { AuthService } from './auth/AuthService';
import type { Billing } from './billing/Billing';
import type { Connectivity } from './connectivity/Connectivity';
import type { DeviceService } from './device/DeviceService';
import type { DocumentPicker } from './documents/DocumentPicker';
import type { FileStore } from './files/FileStore';
import type { FunctionClient } from './functionClient/FunctionClient';
import type { HealthStore } from './health/HealthStore';
import type { LocationService } from './location/LocationService';
import type { MapView } from './map/MapView';
import type { OfflineMaps } from './map/OfflineMaps';
import type { MediaStore } from './media/MediaStore';
import type { MessageBackend } from './messages/MessageBackend';
import type { ImageProcessor } from './photos/ImageProcessor';
import type { PhotoPicker } from './photos/PhotoPicker';
import type { PushService } from './push/PushService';
import type { QrScanner } from './qr/QrScanner';
import type { RecordBackend } from './records/RecordBackend';
import type { Sharing } from './sharing/Sharing';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { TrailBackend } from './trail/TrailBackend';
import type { UserBackend } from './users/UserBackend';

/** Services backed by the Firebase project. */
export interface BackendServices {
  auth: AuthService;
  functionClient: FunctionClient;
  mediaStore: MediaStore;
  messageBackend: MessageBackend;
  recordBackend: RecordBackend;
  trailBackend: TrailBackend;
  userBackend: UserBackend;
}

/** Services backed by the phone. */
export interface PhoneServices {
  billing: Billing;
  catalog: Catalog;
  clock: Clock;
  connectivity: Connectivity;
  createId: () => string;
  device: DeviceService;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  healthStore: HealthStore;
  imageProcessor: ImageProcessor;
  location: LocationService;
  photoPicker: PhotoPicker;
  push: PushService;
  qrScanner: QrScanner;
  sharing: Sharing;
  storage: KeyValueStorage;
}

/** Every external system that the app uses. An entry point chooses the implementations. */
export interface Services extends BackendServices, PhoneServices {
  MapView: MapView;
  offlineMaps: OfflineMaps;
}
