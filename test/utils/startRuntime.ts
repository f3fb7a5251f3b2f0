import { createRuntime } from '../../app/controllers/runtime/createRuntime';
import type { Runtime } from '../../app/controllers/runtime/Runtime';
import type { Session } from '../../app/controllers/session/Session';
import { completeSignIn } from '../../app/controllers/session/sessionLifecycle';
import type { Services } from '../../app/services/Services';
import { buildDemoWalk, type DemoWalk } from '../../dev/seed/buildDemoWalk';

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
export async function startSession(services: Services, displayName = 'Anna'): Promise<Session> {
  const runtime = await startRuntime(services);
  const { session } = runtime.sessionStore.getState();
  if (session) return session;
  const email = `${displayName.toLowerCase()}@example.com`;
  return completeSignIn(runtime, await services.auth.signInWithCustomToken(email), displayName);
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
