import { defineConfig } from '@playwright/test';
import { PORTS, PREVIEW_URL } from './dev/addresses';
import { findChromium } from './dev/stack/prerequisites';
import { EXPO_ENVIRONMENT } from './scripts/expoEnvironment';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: require.resolve('./test/e2e/support/globalSetup.ts'),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: true,
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  webServer: {
    command: `npx expo start dev/preview --web --localhost --port ${PORTS.preview}`,
    cwd: __dirname,
    env: EXPO_ENVIRONMENT,
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
