import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createExpoLocationService } from './createExpoLocationService';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4, Highest: 5 },
  ActivityType: { Fitness: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const service = createExpoLocationService();
const COORDS = { longitude: -7.4, latitude: 42.7, accuracy: 6, altitude: 450, altitudeAccuracy: 4 };

beforeEach(() => jest.resetAllMocks());

async function runTask(body: { data: unknown; error: TaskManager.TaskManagerError | null }) {
  const handler = jest.fn(() => Promise.resolve());
  service.setTrackingHandler(handler);
  for (const [taskName, executeTask] of jest.mocked(TaskManager.defineTask).mock.calls) {
    await executeTask({ ...body, executionInfo: { eventId: 'event', taskName } });
  }
  return handler;
}

function deliverCoords(changes: Partial<Location.LocationObjectCoords>) {
  return runTask({
    data: { locations: [{ coords: { ...COORDS, ...changes }, timestamp: 1000 }] },
    error: null,
  });
}

it.each([
  ['granted', true, { granted: true, ios: { accuracy: 'full' } }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['undetermined', true, { granted: false, canAskAgain: true }],
  ['denied', true, { granted: false, canAskAgain: false }],
  ['servicesOff', false, { granted: false, canAskAgain: false }],
])('reports %s with services %s and permission %j', async (expected, isEnabled, permission) => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(permission as Location.LocationPermissionResponse);
  expect(await service.getAccess()).toBe(expected);
});

it('overrides the native defaults that would thin or pause the track', async () => {
  await service.startTracking({ title: 'Recording', body: 'Open Vieira' });
  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.calls[0]?.[1]).toMatchObject({
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
    timeInterval: 5000,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.Fitness,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Recording', killServiceOnDestroy: false },
  });
});

it('passes the locations of a task event to the handler', async () => {
  expect(await deliverCoords({})).toHaveBeenCalledWith([
    { lon: -7.4, lat: 42.7, timestamp: 1000, accuracyM: 6, altitudeM: 450 },
  ]);
});

it.each([null, 0, -1])('has no altitude when its accuracy is %s', async (altitudeAccuracy) => {
  expect(await deliverCoords({ altitudeAccuracy })).toHaveBeenCalledWith([
    expect.objectContaining({ altitudeM: null }),
  ]);
});

it.each([null, -1])('drops a location whose accuracy is %s', async (accuracy) => {
  expect(await deliverCoords({ accuracy })).toHaveBeenCalledWith([]);
});

it('ignores a task event that has an error and no data', async () => {
  expect(
    await runTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } }),
  ).not.toHaveBeenCalled();
});

it.each([
  [true, 1],
  [false, 0],
])('with the task registered %s stops the updates %i times', async (isRegistered, callCount) => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(isRegistered);
  await service.stopTracking();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});

it('has no current fix when the receiver fails', async () => {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockRejectedValue(new Error('Location unavailable'));
  expect(await service.getCurrentFix()).toBeNull();
});
