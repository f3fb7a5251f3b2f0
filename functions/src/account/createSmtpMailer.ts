// SKELETON(profile)
import type { GetSetting } from '../common/settings';
import type { Mailer } from './Mailer';
export function createSmtpMailer(_dependencies: { getSetting: GetSetting }): Mailer {
  return {};
}
