import { systemClock } from '@vieira/core';
import type { App } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import type { GetSetting } from '../common/settings';
import { createApnsSender } from './createApnsSender';
import { createFcmSender } from './createFcmSender';
import type { PushSender } from './PushSender';

export function createPlatformPushSender(dependencies: {
  app: App;
  getSetting: GetSetting;
}): PushSender {
  const fcmSender = createFcmSender(getMessaging(dependencies.app));
  const apnsSender = createApnsSender({ getSetting: dependencies.getSetting, clock: systemClock });
  return {
    sendPush: (token, message) =>
      (token.provider === 'fcm' ? fcmSender : apnsSender).sendPush(token, message),
  };
}
