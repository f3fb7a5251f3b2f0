import {
  pushTokenSchema,
  registerPushTokenCallable,
  unregisterPushTokenCallable,
} from '@vieira/core';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { PushPermission } from '../../services/push/PushService';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Runtime } from '../runtime/Runtime';
import type { Session } from '../session/Session';

/** The token that the server may hold for this phone. It outlives an offline sign-out. */
const TOKEN_KEY = 'pushToken';

const getMutex = memoizePerOwner((_runtime: Runtime) => new Mutex());
const getRegistration = memoizePerOwner((_session: Session): { tokenValue?: string } => ({}));

/** `permission` is null until it has been read from the system. */
export const getPushPermissionStore = memoizePerOwner((_runtime: Runtime) =>
  createStore<{ permission: PushPermission | null }>(() => ({ permission: null })),
);

async function refreshPermission(runtime: Runtime): Promise<PushPermission> {
  const permission = await runtime.services.push.getPermission();
  getPushPermissionStore(runtime).setState({ permission });
  return permission;
}

function configureChannel({ services, i18n }: Runtime): Promise<void> {
  return services.push.configureChannel(i18n.t('notifications.channel', { ns: 'followers' }));
}

/** Removes the stored token from the server, unless its value is `keptValue`. */
async function unregisterToken({ storage, services }: Runtime, keptValue?: string): Promise<void> {
  const token = await storage.readValue(TOKEN_KEY, pushTokenSchema);
  if (!token || token.value === keptValue) return;
  await services.functionClient.callFunction(unregisterPushTokenCallable, token);
  await storage.removeValue(TOKEN_KEY);
}

async function registerToken(session: Session): Promise<void> {
  const { runtime, services } = session;
  const registration = getRegistration(session);
  await configureChannel(runtime);
  const token = await services.push.registerDevice();
  if (token.value === registration.tokenValue) return;
  // Stored before the request, which may reach the server even if it times out.
  await unregisterToken(runtime, token.value);
  await runtime.storage.writeValue(TOKEN_KEY, token);
  await services.functionClient.callFunction(registerPushTokenCallable, token);
  registration.tokenValue = token.value;
}

async function reconcileRegistration(runtime: Runtime): Promise<void> {
  await runtime.waitUntilReady();
  const permission = await refreshPermission(runtime);
  const { isOnline, isForeground } = runtime.deviceStore.getState();
  if (!isOnline || !isForeground) return;
  const { session } = runtime.sessionStore.getState();
  if (session && permission === 'granted') return registerToken(session);
  if (session) delete getRegistration(session).tokenValue;
  await unregisterToken(runtime);
}

/** A failure is not reported: the next change of connection or foreground state retries. */
function startReconciliation(runtime: Runtime): void {
  getMutex(runtime)
    .runExclusive(() => reconcileRegistration(runtime))
    .catch(noop);
}

/** Keeps this phone's token on the server while a user is signed in and permits notifications. */
export function watchPushRegistration(runtime: Runtime): void {
  const handleChange = () => startReconciliation(runtime);
  runtime.addCleanup(runtime.sessionStore.subscribe(handleChange));
  runtime.addCleanup(runtime.deviceStore.subscribe(handleChange));
  runtime.addCleanup(runtime.services.push.subscribeToTokenChanges(handleChange));
  handleChange();
}

export async function removePushToken({ runtime }: Session): Promise<void> {
  if (!runtime.deviceStore.getState().isOnline) return;
  await getMutex(runtime).runExclusive(() => unregisterToken(runtime));
}

/** Shows the system prompt if it is unanswered. The token is registered in the background. */
export async function requestPushPermission({ runtime, services }: Session): Promise<void> {
  if ((await refreshPermission(runtime)) !== 'undetermined') return;
  await configureChannel(runtime);
  await services.push.requestPermission();
  await refreshPermission(runtime);
  startReconciliation(runtime);
}
