import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { App } from './app/App';
import { getFirebaseSettings, getMapboxToken } from './app/config/settings';
import { createRuntime } from './app/controllers/runtime/createRuntime';
import { createBackendServices } from './app/services/createBackendServices';
import { createPhoneServices } from './app/services/createPhoneServices';
import { createFirebaseClients } from './app/services/firebase/createFirebaseClients';
import { createMapboxMapView } from './app/services/map/createMapboxMapView';
import { createMapboxOfflineMaps } from './app/services/map/createMapboxOfflineMaps';

const firebaseClients = createFirebaseClients(
  getFirebaseSettings(),
  getReactNativePersistence(AsyncStorage),
);

// Created at module scope, because a background location event starts this bundle with no UI.
const runtime = createRuntime({
  ...createPhoneServices(),
  ...createBackendServices(firebaseClients),
  MapView: createMapboxMapView(getMapboxToken()),
  offlineMaps: createMapboxOfflineMaps(),
});

registerRootComponent(() => createElement(App, { runtime }));
