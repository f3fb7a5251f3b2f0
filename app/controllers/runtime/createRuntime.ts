import { selectLanguage } from '@vieira/core';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createI18n } from '../../i18n/createI18n';
import type { Services } from '../../services/Services';
import { createScopedStorage } from '../../services/storage/createScopedStorage';
import { restoreSession } from '../session/sessionLifecycle';
import { createCleanupList } from './createCleanupList';
import { FEATURES } from './features';
import { restoreLanguage } from './language';
import type { Runtime, SessionState, Toast } from './Runtime';
import { reportFailures } from './toasts';

/** Creates the app's state and starts loading it. Entry points call this at module scope. */
export function createRuntime(services: Services): Runtime {
  const { addCleanup, runCleanups } = createCleanupList();
  const runtime: Runtime = {
    services,
    features: FEATURES,
    i18n: createI18n(selectLanguage(services.device.getLanguageTags())),
    storage: createScopedStorage(services, 'device'),
    deviceStore: createStore(() => ({ isOnline: true, isMetered: false, isForeground: true })),
    sessionStore: createStore<SessionState>(() => ({ session: null, pendingAction: null })),
    toastStore: createStore<{ toast: Toast | null }>(() => ({ toast: null })),
    waitUntilReady: () => startup,
    addCleanup,
    stopRuntime: runCleanups,
  };

  const { deviceStore, sessionStore } = runtime;
  addCleanup(services.connectivity.subscribe((state) => deviceStore.setState(state)));
  addCleanup(
    services.device.subscribeToForeground((isForeground) => deviceStore.setState({ isForeground })),
  );
  addCleanup(() => sessionStore.getState().session?.closeSession());

  const startup = Promise.all([
    restoreLanguage(runtime),
    ...FEATURES.map((feature) => reportFailures(runtime, () => feature.startRuntime?.(runtime))),
  ]).then(() => restoreSession(runtime));
  // The failure reaches the user through `waitUntilReady`.
  startup.catch(noop);
  return runtime;
}
