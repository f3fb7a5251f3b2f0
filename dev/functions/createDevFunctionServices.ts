import { catalog } from '@vieira/catalog';
import * as z from 'zod';
import { getEnvironmentSetting, type SettingName } from '../../functions/src/common/settings';
import type { FunctionServices } from '../../functions/src/FunctionServices';
import { getFunctionsUrl } from '../addresses';
import { getAdminClients } from '../adminClients';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeForecastProvider } from './createFakeForecastProvider';
import { createFakeMailer } from './createFakeMailer';
import { createFakePushSender } from './createFakePushSender';
import { createFakeReceiptVerifier } from './createFakeReceiptVerifier';

const PUBLIC_URL = getFunctionsUrl(z.string().optional().parse(process.env.DEV_PUBLIC_HOST));

const SETTINGS: Partial<Record<SettingName, string>> = {
  MAP_TILE_URL: `${PUBLIC_URL}/mapTile/{z}/{x}/{y}`,
  OPERATOR_EMAIL: 'hello@vieira.example',
  OPERATOR_NAME: 'Vieira (development)',
  PUBLIC_URL,
};

export function createDevFunctionServices(projectId?: string) {
  const { auth, firestore } = getAdminClients(projectId);
  const clock = createFakeClock();
  return {
    auth,
    catalog,
    clock,
    firestore,
    forecastProvider: createFakeForecastProvider({ clock }),
    getSetting: (name: SettingName) => SETTINGS[name] ?? getEnvironmentSetting(name),
    mailer: createFakeMailer({ firestore }),
    pushSender: createFakePushSender({ firestore }),
    receiptVerifier: createFakeReceiptVerifier(),
  } satisfies FunctionServices;
}
