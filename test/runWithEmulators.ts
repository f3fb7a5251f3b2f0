/** Runs the command in the arguments, first starting the emulators unless they are running. */
import { build } from 'esbuild';
import { LOOPBACK_HOST, PORTS } from '../dev/addresses';
import { buildBasemap } from '../dev/basemap/buildBasemap';
import { DEV_FUNCTIONS_BUILD_OPTIONS, startEmulators } from '../dev/stack/emulators';
import { checkPrerequisites, findChromium } from '../dev/stack/prerequisites';
import { isPortOpen, runScript, startProcess, waitForExit } from '../dev/stack/processes';

runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Usage: runWithEmulators.ts COMMAND [ARGUMENT...]');
  checkPrerequisites();
  if (command === 'playwright') findChromium();

  if (!(await isPortOpen(LOOPBACK_HOST, PORTS.firestore))) {
    await waitForExit(
      startProcess('npm', ['run', '--silent', 'build:catalog', '--', '--built-in']),
    );
    await Promise.all([buildBasemap(null), build(DEV_FUNCTIONS_BUILD_OPTIONS)]);
    await startEmulators();
  }
  await waitForExit(startProcess(command, args));
});
