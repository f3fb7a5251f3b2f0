import { FUNCTIONS_REGION } from '@vieira/core';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseSettings {
  options: FirebaseOptions;
  /** URL under which the HTTP functions are served, without a trailing slash. */
  functionsUrl: string;
  appName?: string;
}

export interface FirebaseClients {
  auth: Auth;
  /** For listeners only: its write buffer cannot be cancelled and would bypass the sync queue. */
  firestore: Firestore;
  /** For writes and single reads, one request each. */
  liteFirestore: LiteFirestore;
  functions: Functions;
  functionsUrl: string;
}

export function createFirebaseClients(
  { options, functionsUrl, appName }: FirebaseSettings,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl,
  };
}
