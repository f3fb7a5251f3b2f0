import * as HealthKit from '@kingstinct/react-native-healthkit';
import { range } from 'es-toolkit';
import * as HealthConnect from 'react-native-health-connect';
import { createHealthStore as createHealthConnectStore } from './createHealthStore.android';
import { createHealthStore as createHealthKitStore } from './createHealthStore.ios';
import type { Hike } from './HealthStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { hiking: 24 },
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));
jest.mock('react-native-health-connect', () => ({
  ExerciseType: { HIKING: 37 },
  RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(),
  initialize: () => Promise.resolve(true),
  insertRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const POINT = {
  lon: -7.4,
  lat: 42.7,
  timestamp: 1000,
  accuracyM: 6,
  altitudeM: null,
  isSegmentStart: false,
};
const HIKE: Hike = {
  id: 'log',
  version: 7,
  title: 'Sarria to Portomarín',
  startedAt: 0,
  endedAt: 2000,
  distanceM: 22_150,
  points: [POINT],
};

beforeEach(() => jest.resetAllMocks());

describe('HealthKit', () => {
  const store = createHealthKitStore();
  const { sharingAuthorized, sharingDenied } = HealthKit.AuthorizationStatus;

  function mockRouteWrite(isSaved: boolean) {
    const saveWorkoutRoute = jest.fn(() => Promise.resolve(isSaved));
    (HealthKit.saveWorkoutSample as jest.Mock).mockResolvedValue({ saveWorkoutRoute });
    return saveWorkoutRoute;
  }

  it.each([
    ['granted', /^$/],
    ['partial', /Route/],
    ['denied', /HK/],
  ])('reports %s when the types matching %s are refused', async (expected, deniedPattern) => {
    jest.mocked(HealthKit.isHealthDataAvailable).mockReturnValue(true);
    jest
      .mocked(HealthKit.authorizationStatusFor)
      .mockImplementation((type) => (deniedPattern.test(type) ? sharingDenied : sharingAuthorized));
    expect(await store.requestAccess()).toBe(expected);
  });

  it('writes a hike in metres with its sync identifier and no samples', async () => {
    mockRouteWrite(true);
    await store.saveHike(HIKE);
    expect(HealthKit.saveWorkoutSample).toHaveBeenCalledWith(
      24,
      [],
      new Date(0),
      new Date(2000),
      { distance: 22_150 },
      { HKSyncIdentifier: 'log', HKSyncVersion: 7 },
    );
  });

  it('gives each route location every required field', async () => {
    const saveWorkoutRoute = mockRouteWrite(true);
    await store.saveHike(HIKE);
    expect(saveWorkoutRoute).toHaveBeenCalledWith([
      {
        latitude: 42.7,
        longitude: -7.4,
        date: new Date(1000),
        altitude: 0,
        course: -1,
        speed: -1,
        horizontalAccuracy: 6,
        verticalAccuracy: -1,
      },
    ]);
  });

  it('rejects when the route is not saved', async () => {
    mockRouteWrite(false);
    await expect(store.saveHike(HIKE)).rejects.toThrow('route of hike log');
  });
});

describe('Health Connect', () => {
  const store = createHealthConnectStore();

  async function saveAndGetRoute(points: Hike['points']) {
    await store.saveHike({ ...HIKE, points });
    const records = jest.mocked(HealthConnect.insertRecords).mock.calls.flat(2);
    return records.find((record) => record.recordType === 'ExerciseSession')?.exerciseRoute?.route;
  }

  it.each([
    ['granted', 3, ['ExerciseSession', 'ExerciseRoute', 'Distance']],
    ['partial', 3, ['ExerciseSession', 'Distance']],
    ['denied', 3, []],
    ['unavailable', 2, []],
  ] as const)(
    'reports %s with SDK status %i and grants %j',
    async (expected, sdkStatus, recordTypes) => {
      jest.mocked(HealthConnect.getSdkStatus).mockResolvedValue(sdkStatus);
      jest
        .mocked(HealthConnect.requestPermission)
        .mockResolvedValue(recordTypes.map((recordType) => ({ accessType: 'write', recordType })));
      expect(await store.requestAccess()).toBe(expected);
    },
  );

  it('writes the session and the distance in separate, versioned calls', async () => {
    await store.saveHike(HIKE);
    expect(jest.mocked(HealthConnect.insertRecords).mock.calls.flat()).toMatchObject([
      [{ exerciseType: 37, metadata: { clientRecordId: 'log-session', clientRecordVersion: 7 } }],
      [
        {
          distance: { value: 22_150, unit: 'meters' },
          metadata: { clientRecordId: 'log-distance' },
        },
      ],
    ]);
  });

  it('sends all three lengths for a point without altitude', async () => {
    const length = { unit: 'meters' };
    expect(await saveAndGetRoute([POINT])).toMatchObject([
      { altitude: length, horizontalAccuracy: length, verticalAccuracy: length },
    ]);
  });

  it('downsamples a long track', async () => {
    const points = range(20_000).map((index) => ({ ...POINT, timestamp: index * 1000 }));
    expect(await saveAndGetRoute(points)).toHaveLength(5001);
  });

  it('omits the route of a stage without points', async () => {
    expect(await saveAndGetRoute([])).toBeUndefined();
  });
});
