import type { PushPayload, PushToken } from '@vieira/core';

export type PushPermission = 'undetermined' | 'granted' | 'denied';

/** The phone's side of push notifications. The server's side is `sendPushToUser`. */
export interface PushService {
  /** Creates or renames the Android channel, which must exist before the prompt and the token. */
  configureChannel: (name: string) => Promise<void>;
  getPermission: () => Promise<PushPermission>;
  /** Shows the system prompt and resolves when it is answered. */
  requestPermission: () => Promise<void>;
  /** Registers with FCM or APNs, which needs a connection. */
  registerDevice: () => Promise<PushToken>;
  subscribeToTokenChanges: (listener: () => void) => () => void;
  /** Delivers each tap once, including the one that launched the app. */
  subscribeToTaps: (listener: (payload: PushPayload) => void) => () => void;
}
