import { completeSignIn } from '../../app/controllers/session/sessionLifecycle';
import type { TestAccount } from '../../dev/seed/seedRecords';
import { createEmulatorServices } from './createEmulatorServices';
import { startRuntime } from './startRuntime';

const openServices: ReturnType<typeof createEmulatorServices>[] = [];

afterAll(() => Promise.all(openServices.map((services) => services.closeConnections())));

/** Signs in to `account` on a new phone that uses the emulators. */
export async function startEmulatorSession({ email, password }: TestAccount) {
  const services = createEmulatorServices();
  openServices.push(services);
  const runtime = await startRuntime(services);
  const account = await services.auth.signInWithPassword(email, password);
  return { services, session: await completeSignIn(runtime, account) };
}
