import { createRuntime } from '../../app/controllers/runtime/createRuntime';
import type { Runtime } from '../../app/controllers/runtime/Runtime';
import type { Session } from '../../app/controllers/session/Session';
import type { Services } from '../../app/services/Services';
import { buildDemoWalk, type DemoWalk } from '../../dev/seed/buildDemoWalk';
import { ensureSession } from './ensureSession';
import { flushPromises } from './flushPromises';

const runtimes: Runtime[] = [];

afterEach(() => {
  for (const runtime of runtimes.splice(0)) runtime.stopRuntime();
});

/** Launches the app without a UI. It is stopped after the test. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const runtime = createRuntime(services);
  runtimes.push(runtime);
  await runtime.waitUntilReady();
  return runtime;
}

/** Launches the app and returns its stored session, or else signs in through the fake. */
export async function startSession(services: Services, displayName?: string): Promise<Session> {
  return ensureSession(await startRuntime(services), displayName);
}

/** Stops the app of `session`, launches it again and lets its startup work finish. */
export async function relaunchApp({ runtime, services }: Session): Promise<Session> {
  runtime.stopRuntime();
  const session = await startSession(services);
  await flushPromises();
  return session;
}

/** Adds a walk and its stage logs to the session's records. */
export async function addWalk(
  { records, userId }: Session,
  options: Partial<Parameters<typeof buildDemoWalk>[0]> = {},
): Promise<DemoWalk> {
  const demoWalk = buildDemoWalk({ ownerId: userId, ...options });
  await records.walks.createRecord(demoWalk.walk);
  for (const stageLog of demoWalk.stageLogs) await records.stageLogs.createRecord(stageLog);
  return demoWalk;
}
