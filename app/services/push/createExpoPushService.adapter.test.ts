import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoPushService } from './createExpoPushService';

jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: () => Promise.resolve('development'),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: () => Promise.resolve({ data: 'token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const PAYLOAD = { walkId: 'walk', encouragementId: 'message' };

function createResponse(data: object) {
  const request = { identifier: 'request', content: { data } };
  return { notification: { request } } as Notifications.NotificationResponse;
}

function subscribeToTaps() {
  const listener = jest.fn();
  createExpoPushService().subscribeToTaps(listener);
  const emitResponse = (data: object) =>
    notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](createResponse(data));
  return { listener, emitResponse };
}

beforeEach(() => jest.resetAllMocks());

it('names the provider of the device token', async () => {
  const provider = Platform.OS === 'android' ? 'fcm' : 'apnsSandbox';
  expect(await createExpoPushService().registerDevice()).toEqual({ provider, value: 'token' });
});

it('creates a channel only on Android', async () => {
  await createExpoPushService().configureChannel('Messages');
  const expectedCalls =
    Platform.OS === 'android' ? [['messages', { name: 'Messages', importance: 6 }]] : [];
  expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads permission %j as %s', async (status, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );
  expect(await createExpoPushService().getPermission()).toBe(expected);
});

it('delivers the launch tap once when it also arrives as an event', () => {
  notifications.getLastNotificationResponse.mockReturnValue(createResponse(PAYLOAD));
  const { listener, emitResponse } = subscribeToTaps();
  emitResponse(PAYLOAD);
  expect(listener.mock.calls).toEqual([[PAYLOAD]]);
});

it('strips FCM’s intent extras from the payload', () => {
  const { listener, emitResponse } = subscribeToTaps();
  emitResponse({ ...PAYLOAD, 'google.message_id': '1' });
  expect(listener).toHaveBeenCalledWith(PAYLOAD);
});

it('ignores a tap with an unknown payload', () => {
  const { listener, emitResponse } = subscribeToTaps();
  emitResponse({ walkId: 7 });
  expect(listener).not.toHaveBeenCalled();
});

it('does not report a repeated token as a change', () => {
  const listener = jest.fn();
  createExpoPushService().subscribeToTokenChanges(listener);
  for (const data of ['first', 'first', 'second']) {
    notifications.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data });
  }
  expect(listener).toHaveBeenCalledTimes(2);
});
