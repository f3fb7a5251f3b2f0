import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { App } from '../../app/App';
import { getMapboxToken } from '../../app/config/settings';
import { createRuntime } from '../../app/controllers/runtime/createRuntime';
import { createBackendServices } from '../../app/services/createBackendServices';
import { createPhoneServices } from '../../app/services/createPhoneServices';
import { createMapboxMapView } from '../../app/services/map/createMapboxMapView';
import { createMapboxOfflineMaps } from '../../app/services/map/createMapboxOfflineMaps';
import { LOOPBACK_HOST } from '../addresses';
import { createEmulatorClients } from '../createEmulatorClients';
import { createSimulators } from '../fakes/createSimulators';
import { createFakeOfflineMaps } from '../fakes/map/createFakeOfflineMaps';
import { MissingTokenMapView } from '../fakes/map/MissingTokenMapView';
import { DevRoot } from '../panel/DevRoot';

/** Uses the phone's own GPS, health store, camera and connectivity instead of the panel's. */
const usesRealSensors = Boolean(process.env.EXPO_PUBLIC_REAL_SENSORS);
// The emulators run on the computer that serves this bundle.
const emulatorHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
const clients = createEmulatorClients(emulatorHost, getReactNativePersistence(AsyncStorage));
const simulators = createSimulators(AsyncStorage);

const mapServices = process.env.EXPO_PUBLIC_MAPBOX_TOKEN
  ? { MapView: createMapboxMapView(getMapboxToken()), offlineMaps: createMapboxOfflineMaps() }
  : {
      MapView: MissingTokenMapView,
      offlineMaps: createFakeOfflineMaps({ ...simulators, storage: AsyncStorage }),
    };

const runtime = createRuntime({
  ...createPhoneServices(),
  ...createBackendServices(clients),
  ...mapServices,
  ...(usesRealSensors ? { billing: simulators.billing } : simulators),
});

registerRootComponent(() =>
  usesRealSensors
    ? createElement(App, { runtime })
    : createElement(DevRoot, { runtime, simulators }),
);
