import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  type LocationForSaving,
} from '@kingstinct/react-native-healthkit';
import type { TrackPoint } from '@vieira/core';
import { Linking } from 'react-native';
import type { HealthStore } from './HealthStore';

const SHARED_TYPES = [
  'HKWorkoutTypeIdentifier',
  'HKWorkoutRouteTypeIdentifier',
  'HKQuantityTypeIdentifierDistanceWalkingRunning',
] as const;

/** Core Location marks a value that was not measured with a negative number. */
const NOT_MEASURED = -1;

function convertPoint(point: TrackPoint): LocationForSaving {
  return {
    latitude: point.lat,
    longitude: point.lon,
    date: new Date(point.timestamp),
    altitude: point.altitudeM ?? 0,
    course: NOT_MEASURED,
    speed: NOT_MEASURED,
    horizontalAccuracy: point.accuracyM,
    verticalAccuracy: point.altitudeM === null ? NOT_MEASURED : point.accuracyM,
  };
}

export function createHealthStore(): HealthStore {
  return {
    name: 'Apple Health',

    async requestAccess() {
      if (!isHealthDataAvailable()) return 'unavailable';
      // The result says that the prompt was handled, not what the user allowed.
      await requestAuthorization({ toShare: SHARED_TYPES });
      const grantedTypes = SHARED_TYPES.filter(
        (type) => authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized,
      );
      if (grantedTypes.length === SHARED_TYPES.length) return 'granted';
      return grantedTypes.length === 0 ? 'denied' : 'partial';
    },

    async saveHike(hike) {
      // The metadata is copied to each quantity sample, so there are none to share the identifier.
      const workout = await saveWorkoutSample(
        WorkoutActivityType.hiking,
        [],
        new Date(hike.startedAt),
        new Date(hike.endedAt),
        { distance: hike.distanceM },
        { HKSyncIdentifier: hike.id, HKSyncVersion: hike.version },
      );
      if (hike.points.length === 0) return;
      const isSaved = await workout.saveWorkoutRoute(hike.points.map(convertPoint));
      if (!isSaved) throw new Error(`HealthKit did not save the route of hike ${hike.id}`);
    },

    async openSettings() {
      await Linking.openURL('x-apple-health://');
    },
  };
}
