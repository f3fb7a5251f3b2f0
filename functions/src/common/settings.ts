/** Settings held in Secret Manager. */
export const SECRET_NAMES = [
  'APNS_PRIVATE_KEY',
  'APP_STORE_PRIVATE_KEY',
  'FORECAST_API_URL',
  'SMTP_URL',
] as const;

export type SettingName =
  | (typeof SECRET_NAMES)[number]
  | 'APNS_KEY_ID'
  | 'APNS_TEAM_ID'
  | 'APP_BUNDLE_ID'
  | 'APP_STORE_ISSUER_ID'
  | 'APP_STORE_KEY_ID'
  | 'MAIL_FROM'
  | 'MAP_TILE_URL'
  | 'OPERATOR_EMAIL'
  | 'OPERATOR_NAME'
  | 'PUBLIC_URL';

/** Throws if the setting is missing. Call it per request: secrets are absent at deploy time. */
export type GetSetting = (name: SettingName) => string;

export function getEnvironmentSetting(name: SettingName): string {
  const environment: NodeJS.Dict<string> = process.env;
  const value = environment[name];
  if (!value) throw new Error(`Environment variable ${name} is not set`);
  return value;
}
