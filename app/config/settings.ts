import { FUNCTIONS_REGION } from '@vieira/core';
import type { FirebaseSettings } from '../services/firebase/createFirebaseClients';

// Expo inlines only literal `process.env.NAME` expressions.
const SETTINGS: Record<string, unknown> = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
};

function requireSetting(name: string): string {
  const value = SETTINGS[name];
  if (typeof value !== 'string' || value === '') {
    throw new Error(`Environment variable ${name} was not set when this bundle was built`);
  }
  return value;
}

export function getFirebaseSettings(): FirebaseSettings {
  const projectId = requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID');
  return {
    options: {
      projectId,
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY'),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID'),
    },
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  };
}

export function getMapboxToken(): string {
  return requireSetting('EXPO_PUBLIC_MAPBOX_TOKEN');
}
