import type { Runtime } from '../../app/controllers/runtime/Runtime';
import type { Session } from '../../app/controllers/session/Session';
import { completeSignIn } from '../../app/controllers/session/sessionLifecycle';

/** Returns the stored session of `runtime`, or else signs in through the fake. Needs no Jest. */
export async function ensureSession(runtime: Runtime, displayName = 'Anna'): Promise<Session> {
  await runtime.waitUntilReady();
  const { session } = runtime.sessionStore.getState();
  if (session) return session;
  const email = `${displayName.toLowerCase()}@example.com`;
  const account = await runtime.services.auth.signInWithCustomToken(email);
  return completeSignIn(runtime, account, displayName);
}
