import { PUSH_CHANNEL_ID, pushPayloadSchema, SECOND_MS, type PushToken } from '@vieira/core';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import type { PushService } from './PushService';

/** iOS does not answer a registration until it reaches APNs. */
const REGISTRATION_TIMEOUT_MS = 20 * SECOND_MS;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function getProvider(): Promise<PushToken['provider']> {
  if (Platform.OS === 'android') return 'fcm';
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return environment === 'development' ? 'apnsSandbox' : 'apns';
}

export function createExpoPushService(): PushService {
  const deliveredTapIds = new Set<string>();
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    async configureChannel(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    async getPermission() {
      // Android 13 reports the status `denied` before the first prompt, so `status` is not used.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },

    async registerDevice() {
      const token = await pTimeout(Notifications.getDevicePushTokenAsync(), {
        milliseconds: REGISTRATION_TIMEOUT_MS,
      });
      return { provider: await getProvider(), value: String(token.data) };
    },

    subscribeToTokenChanges(listener) {
      // `getDevicePushTokenAsync` also emits this event, so a listener that calls it would loop.
      let lastValue: unknown;
      const subscription = Notifications.addPushTokenListener((token) => {
        if (token.data === lastValue) return;
        lastValue = token.data;
        listener();
      });
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function deliverTap({ notification }: Notifications.NotificationResponse): void {
        const { identifier, content } = notification.request;
        Notifications.clearLastNotificationResponse();
        if (deliveredTapIds.has(identifier)) return;
        deliveredTapIds.add(identifier);
        const payload = pushPayloadSchema.safeParse(content.data).data;
        if (payload) listener(payload);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
