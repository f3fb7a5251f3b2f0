import { downsampleTrack, type TrackPoint } from '@vieira/core';
import { uniqBy } from 'es-toolkit';
import {
  ExerciseType,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthStore, Hike } from './HealthStore';

const PERMISSIONS = [
  { accessType: 'write', recordType: 'ExerciseSession' },
  { accessType: 'write', recordType: 'ExerciseRoute' },
  { accessType: 'write', recordType: 'Distance' },
] as const;

/** Keeps a session under Health Connect's limit of about 1 MB a record. */
const MAX_ROUTE_POINT_COUNT = 5000;

function createLength(value: number) {
  return { value, unit: 'meters' } as const;
}

// The native module throws if a length is omitted, although the types make all three optional.
function convertPoints(points: readonly TrackPoint[]) {
  const distinctPoints = uniqBy(points, (point) => point.timestamp);
  let altitudeM = points.find((point) => point.altitudeM !== null)?.altitudeM ?? 0;
  return downsampleTrack(distinctPoints, MAX_ROUTE_POINT_COUNT).map((point) => {
    altitudeM = point.altitudeM ?? altitudeM;
    return {
      time: new Date(point.timestamp).toISOString(),
      latitude: point.lat,
      longitude: point.lon,
      altitude: createLength(altitudeM),
      horizontalAccuracy: createLength(point.accuracyM),
      verticalAccuracy: createLength(point.accuracyM),
    };
  });
}

function createRecordFields(hike: Hike, idSuffix: string) {
  return {
    startTime: new Date(hike.startedAt).toISOString(),
    endTime: new Date(hike.endedAt).toISOString(),
    metadata: {
      clientRecordId: `${hike.id}-${idSuffix}`,
      clientRecordVersion: hike.version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };
}

export function createHealthStore(): HealthStore {
  return {
    name: 'Health Connect',

    async requestAccess() {
      const isAvailable = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
      if (!isAvailable || !(await initialize())) return 'unavailable';
      const grants = await requestPermission([...PERMISSIONS]);
      const grantedTypes = grants.map((grant) => grant.recordType);
      if (PERMISSIONS.every(({ recordType }) => grantedTypes.includes(recordType)))
        return 'granted';
      return grants.length === 0 ? 'denied' : 'partial';
    },

    // `insertRecords` throws if one call mixes record types.
    async saveHike(hike) {
      await insertRecords([
        {
          ...createRecordFields(hike, 'session'),
          recordType: 'ExerciseSession',
          exerciseType: ExerciseType.HIKING,
          title: hike.title,
          ...(hike.points.length > 0 && { exerciseRoute: { route: convertPoints(hike.points) } }),
        },
      ]);
      await insertRecords([
        {
          ...createRecordFields(hike, 'distance'),
          recordType: 'Distance',
          distance: createLength(hike.distanceM),
        },
      ]);
    },

    openSettings() {
      openHealthConnectSettings();
      return Promise.resolve();
    },
  };
}
