import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from '../expoEnvironment';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI offline in the project root and returns its standard output. */
export function runExpo(args: string[]): string {
  return execFileSync('npx', ['expo', ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
