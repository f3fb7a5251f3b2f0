import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, languageSchema } from '@vieira/core';
import { difference, partition } from 'es-toolkit';
import * as z from 'zod';
import englishTexts from '../../app/i18n/native/en.json';
import { PROJECT_ROOT, runExpo } from './runExpo';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'health.WRITE_DISTANCE',
  'health.WRITE_EXERCISE',
  'health.WRITE_EXERCISE_ROUTE',
  // expo-image-picker declares these two up to Android 12.
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];
const EXPECTED_GRADLE_PROPERTIES = ['AsyncStorage_db_size_in_MB=200', 'android.minSdkVersion=26'];
const EXPECTED_BACKGROUND_MODES = ['fetch', 'location'];
const EXPECTED_ENTITLEMENTS = ['aps-environment', 'com.apple.developer.healthkit'];
const EXPECTED_USAGE_KEYS = Object.keys(englishTexts.ios);
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const iosSchema = z.object({
  infoPlist: z.looseObject({ UIBackgroundModes: z.array(z.string()) }),
  entitlements: z.looseObject({}),
});
const permissionSchema = z.object({
  $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }),
});
const androidSchema = z.object({
  manifest: z.object({ manifest: z.object({ 'uses-permission': z.array(permissionSchema) }) }),
  gradleProperties: z.array(
    z.object({ key: z.string().default(''), value: z.string().default('') }),
  ),
});
const introspectionSchema = z.object({
  locales: z.record(languageSchema, z.string()),
  _internal: z.object({ modResults: z.object({ ios: iosSchema, android: androidSchema }) }),
});
const localeSchema = z.object({ ios: z.record(z.string(), z.string().min(1)) });

function compareSets(label: string, actual: string[], expected: string[]): string[] {
  return [
    ...difference(expected, actual).map((value) => `Missing ${label}: ${value}`),
    ...difference(actual, expected).map((value) => `Unexpected ${label}: ${value}`),
  ];
}

function findIosErrors({ infoPlist, entitlements }: z.infer<typeof iosSchema>): string[] {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY,
  );
  return [
    ...compareSets('iOS usage description', usageKeys, EXPECTED_USAGE_KEYS),
    ...compareSets('iOS background mode', infoPlist.UIBackgroundModes, EXPECTED_BACKGROUND_MODES),
    ...compareSets('iOS entitlement', Object.keys(entitlements), EXPECTED_ENTITLEMENTS),
    ...Object.entries(englishTexts.ios)
      .filter(([key, text]) => infoPlist[key] !== text)
      .map(([key]) => `${key} in Info.plist differs from app/i18n/native/en.json`),
  ];
}

function getPermissionName(permission: z.infer<typeof permissionSchema>): string {
  return permission.$['android:name'].replace('android.permission.', '');
}

function findAndroidErrors({
  manifest,
  gradleProperties,
}: z.infer<typeof androidSchema>): string[] {
  const [blocked, declared] = partition(
    manifest.manifest['uses-permission'],
    (permission) => permission.$['tools:node'] === 'remove',
  );
  const properties = gradleProperties.map(({ key, value }) => `${key}=${value}`);
  return [
    ...compareSets(
      'Android permission',
      declared.map(getPermissionName),
      EXPECTED_ANDROID_PERMISSIONS,
    ),
    ...compareSets(
      'blocked Android permission',
      blocked.map(getPermissionName),
      BLOCKED_ANDROID_PERMISSIONS,
    ),
    ...difference(EXPECTED_GRADLE_PROPERTIES, properties).map(
      (property) => `Missing Gradle property: ${property}`,
    ),
  ];
}

function findLocaleErrors(localePath: string): string[] {
  const { ios } = localeSchema.parse(
    JSON.parse(readFileSync(path.join(PROJECT_ROOT, localePath), 'utf8')),
  );
  return compareSets(`key in ${localePath}`, Object.keys(ios), EXPECTED_USAGE_KEYS);
}

/**
 * Evaluates the config plugins and compares their output with the expected permissions. The
 * permissions that Gradle merges from libraries' own manifests are not part of that output.
 */
export function findNativeConfigErrors(): string[] {
  const config = introspectionSchema.parse(
    JSON.parse(runExpo(['config', '--type', 'introspect', '--json'])),
  );
  const { ios, android } = config._internal.modResults;
  return [
    ...findIosErrors(ios),
    ...findAndroidErrors(android),
    ...LANGUAGES.flatMap((language) => findLocaleErrors(config.locales[language])),
  ];
}
