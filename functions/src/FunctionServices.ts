import type { Catalog, Clock } from '@vieira/core';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from './account/Mailer';
import type { GetSetting } from './common/settings';
import type { ForecastProvider } from './forecasts/ForecastProvider';
import type { ReceiptVerifier } from './purchases/ReceiptVerifier';
import type { PushSender } from './push/PushSender';

/** Every external system that the functions use. An entry point chooses the implementations. */
export interface FunctionServices {
  auth: Auth;
  catalog: Catalog;
  clock: Clock;
  firestore: Firestore;
  forecastProvider: ForecastProvider;
  getSetting: GetSetting;
  mailer: Mailer;
  pushSender: PushSender;
  receiptVerifier: ReceiptVerifier;
}
