import type { PushPayload, PushToken } from '@vieira/core';

export interface PushMessage {
  title: string;
  body: string;
  payload: PushPayload;
}

/** `tokenExpired` is final: the token will never accept a push again. */
type PushOutcome = 'sent' | 'tokenExpired';

export interface PushSender {
  /** Rejects on every failure that is not final. */
  sendPush: (token: PushToken, message: PushMessage) => Promise<PushOutcome>;
}
