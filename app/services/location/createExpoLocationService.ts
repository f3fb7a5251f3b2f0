import { LIGHT_COLORS, SECOND_MS, type LocationFix } from '@vieira/core';
import { compact } from 'es-toolkit';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import pTimeout from 'p-timeout';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, LocationService } from './LocationService';

/** The system stores this name, so it must not change between releases. */
const TASK_NAME = 'vieira-stage-tracking';
const CURRENT_FIX_TIMEOUT_MS = 20 * SECOND_MS;

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  // Neither platform offers "10 m or 30 s", so the tracker applies that rule to frequent fixes.
  distanceInterval: 0,
  timeInterval: 5 * SECOND_MS,
  // iOS ignores `timeInterval` and would otherwise run the task every second in the background.
  deferredUpdatesInterval: 5 * SECOND_MS,
  // The native default is true, which lets iOS end the updates at a rest stop.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
};

function convertLocation(location: Location.LocationObject | null): LocationFix | null {
  if (!location) return null;
  const { longitude, latitude, accuracy, altitude, altitudeAccuracy } = location.coords;
  if (accuracy === null || accuracy < 0) return null;
  // A missing altitude is reported as a number, with an accuracy that is zero or negative.
  const hasAltitude = altitudeAccuracy !== null && altitudeAccuracy > 0;
  return {
    lon: longitude,
    lat: latitude,
    timestamp: location.timestamp,
    accuracyM: accuracy,
    altitudeM: hasAltitude ? altitude : null,
  };
}

async function getAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while location is off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export function createExpoLocationService(): LocationService {
  return {
    getAccess,

    async requestAccess() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      return granted ? getAccess() : 'denied';
    },

    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    getLastKnownFix: async (maxAgeMs) =>
      convertLocation(await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })),

    getCurrentFix() {
      const request = Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      });
      return pTimeout(request, { milliseconds: CURRENT_FIX_TIMEOUT_MS }).then(
        convertLocation,
        () => null,
      );
    },

    setTrackingHandler(handler) {
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
        TASK_NAME,
        async ({ data, error }) => {
          // An error has no locations. The app reports the missing fixes as "not recording".
          if (!error) await handler(compact(data.locations.map(convertLocation)));
        },
      );
    },

    startTracking: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        ...TRACKING_OPTIONS,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: LIGHT_COLORS.primary,
          killServiceOnDestroy: false,
        },
      }),

    async stopTracking() {
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
