import { FUNCTIONS_REGION } from '@vieira/core';

/** A `demo-` project has no cloud resources, so nothing can reach a real service. */
export const PROJECT_ID = 'demo-vieira';
export const LOOPBACK_HOST = '127.0.0.1';
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, phone: 8081, preview: 8082 };
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;

export function getFunctionsUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}
