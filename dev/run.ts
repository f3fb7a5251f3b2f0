/** `npm run dev`: the emulators, the demo data, the phone's bundler and the browser preview. */
import { context as createBuildContext } from 'esbuild';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { findContentDirectory } from '../scripts/catalog/contentDirectory';
import { EXPO_ENVIRONMENT } from '../scripts/expoEnvironment';
import { LOOPBACK_HOST, PORTS, PREVIEW_URL } from './addresses';
import { getAdminClients } from './adminClients';
import { buildBasemap } from './basemap/buildBasemap';
import { seedDemo } from './seed/seedDemo';
import { buildPreviewBundle } from './stack/buildPreviewBundle';
import { DEV_FUNCTIONS_BUILD_OPTIONS, EMULATOR_LOG_PATH, startEmulators } from './stack/emulators';
import { checkPrerequisites } from './stack/prerequisites';
import {
  isPortOpen,
  runScript,
  startProcess,
  waitForExit,
  waitUntilStarted,
} from './stack/processes';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--lan needs a network interface with an IPv4 address');
  return address;
}

async function checkPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isPortOpen(LOOPBACK_HOST, port)) {
      throw new Error(`Port ${port}, needed for the ${name} server, is in use`);
    }
  }
}

async function startBundler(entry: 'phone' | 'preview', host: string) {
  const port = PORTS[entry];
  const flags = [
    entry === 'phone' ? '--dev-client' : '--web',
    host === LOOPBACK_HOST ? '--localhost' : '--lan',
  ];
  const child = startProcess('expo', ['start', `dev/${entry}`, `--port=${port}`, ...flags], {
    env: { ...process.env, ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
  await waitUntilStarted(
    child,
    () => isPortOpen(LOOPBACK_HOST, port),
    `Metro did not start on port ${port}`,
  );
  return child;
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const host = values.lan ? findLanAddress() : LOOPBACK_HOST;
  // The dev functions and the seed build follow links with this host.
  process.env.DEV_PUBLIC_HOST = host;
  checkPrerequisites();
  await checkPortsAreFree();

  const functionsBuild = await createBuildContext(DEV_FUNCTIONS_BUILD_OPTIONS);
  await Promise.all([buildBasemap(findContentDirectory()), functionsBuild.rebuild()]);
  await functionsBuild.watch();

  console.log(
    'Starting the emulators and bundling the app. The first start takes a minute or two.',
  );
  const servers = await Promise.all([
    startEmulators(values.lan ? '0.0.0.0' : LOOPBACK_HOST),
    startBundler('phone', host),
    startBundler('preview', LOOPBACK_HOST),
  ]);
  const [followUrl] = await Promise.all([seedDemo(getAdminClients()), buildPreviewBundle()]);
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(18)}${description}`,
  );

  console.log(`
Vieira is running. Press Ctrl-C to stop.

  Browser preview  ${PREVIEW_URL}
  Phone            http://${host}:${PORTS.phone} in a development build${values.lan ? '' : ' (add "-- --lan" for a real phone)'}
  Follower page    ${followUrl}
  Server log       ${EMULATOR_LOG_PATH} (emailed codes appear here)

Test logins, with the password ${TEST_PASSWORD}
${loginLines.join('\n')}
`);
  await Promise.race(servers.map(waitForExit));
});
