import { catalog } from '@vieira/catalog';
import { FUNCTIONS_REGION, systemClock } from '@vieira/core';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { createSmtpMailer } from './account/createSmtpMailer';
import { getEnvironmentSetting as getSetting, SECRET_NAMES } from './common/settings';
import { createFunctions } from './createFunctions';
import { createOpenMeteoProvider } from './forecasts/createOpenMeteoProvider';
import { createStoreReceiptVerifier } from './purchases/createStoreReceiptVerifier';
import { createPlatformPushSender } from './push/createPlatformPushSender';

setGlobalOptions({ region: FUNCTIONS_REGION, secrets: [...SECRET_NAMES] });
const app = initializeApp();

export = createFunctions({
  auth: getAuth(app),
  catalog,
  clock: systemClock,
  firestore: getFirestore(app),
  forecastProvider: createOpenMeteoProvider({ getSetting }),
  getSetting,
  mailer: createSmtpMailer({ getSetting }),
  pushSender: createPlatformPushSender({ app, getSetting }),
  receiptVerifier: createStoreReceiptVerifier({ getSetting }),
});
