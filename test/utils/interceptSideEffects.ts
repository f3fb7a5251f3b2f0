import type { Services } from '../../app/services/Services';

/** Decides whether, when and how often `call` runs. */
export type Interceptor = <Result>(call: () => Promise<Result>) => Promise<Result>;

interface Interceptors {
  /** Receives each call that changes state on the phone. */
  interceptWrite: Interceptor;
  /** Receives each request to the server. Listeners are not intercepted. */
  interceptRequest: Interceptor;
}

type AsyncMethod = (...args: never[]) => Promise<unknown>;

function interceptMethods<Name extends string, Service extends Record<Name, AsyncMethod>>(
  service: Service,
  methodNames: Name[],
  intercept: Interceptor,
): Service {
  const entries = methodNames.map((name): [Name, AsyncMethod] => [
    name,
    (...args) => intercept(() => service[name](...args)),
  ]);
  return { ...service, ...Object.fromEntries(entries) };
}

/** Returns a copy of `services` whose local writes and requests pass through the interceptors. */
export function interceptSideEffects(
  services: Services,
  { interceptWrite, interceptRequest }: Interceptors,
): Services {
  const { fileStore, healthStore, location, storage } = services;
  const { functionClient, mediaStore, messageBackend, recordBackend, trailBackend } = services;
  return {
    ...services,
    fileStore: interceptMethods(
      fileStore,
      ['writeFile', 'deleteFile', 'deleteDirectory'],
      interceptWrite,
    ),
    healthStore: interceptMethods(healthStore, ['saveHike'], interceptWrite),
    location: interceptMethods(location, ['startTracking', 'stopTracking'], interceptWrite),
    storage: interceptMethods(storage, ['setItem', 'multiRemove'], interceptWrite),
    functionClient: interceptMethods(functionClient, ['callFunction'], interceptRequest),
    mediaStore: interceptMethods(mediaStore, ['upload', 'download', 'remove'], interceptRequest),
    messageBackend: interceptMethods(
      messageBackend,
      ['createMessage', 'fetchMessages'],
      interceptRequest,
    ),
    recordBackend: interceptMethods(
      recordBackend,
      ['writeRecord', 'deleteRecord', 'fetchRecord'],
      interceptRequest,
    ),
    trailBackend: interceptMethods(
      trailBackend,
      ['writePresence', 'deletePresence'],
      interceptRequest,
    ),
    userBackend: interceptMethods(services.userBackend, ['updateUser'], interceptRequest),
  };
}
