import { AppError } from '@vieira/core';
import { noop } from 'es-toolkit';
import type { Session } from '../../app/controllers/session/Session';
import type { Services } from '../../app/services/Services';
import type { TestServices } from './createTestServices';
import { startSession } from './startRuntime';

type AsyncFunction<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

/** The faults of one app process. Tests assign to these fields. */
interface Faults {
  /** The process is killed after this many more local writes or requests. */
  remainingWriteCount: number;
  /** After this many more requests, one is held back on its way to the server. */
  remainingPromptRequestCount: number;
  /** Whether the app gives up on the held request instead of waiting for it. */
  isTimedOut: boolean;
}

/** Wraps `services` so that their writes obey `faults`. Held requests go to `heldRequests`. */
function injectFaults(services: Services, faults: Faults, heldRequests: (() => void)[]): Services {
  function wrapWrite<Args extends unknown[], Result>(write: AsyncFunction<Args, Result>) {
    return (...args: Args) =>
      faults.remainingWriteCount-- > 0 ? write(...args) : new Promise<Result>(noop);
  }

  function wrapRequest<Args extends unknown[], Result>(send: AsyncFunction<Args, Result>) {
    return wrapWrite((...args: Args) => {
      if (faults.remainingPromptRequestCount-- !== 0) return send(...args);
      return new Promise<Result>((resolve, reject) => {
        heldRequests.push(() => void send(...args).then(resolve, reject));
        if (faults.isTimedOut) reject(new AppError('timeout', 'Simulated timeout'));
      });
    });
  }

  const { storage, fileStore, recordBackend, mediaStore } = services;
  return {
    ...services,
    storage: {
      ...storage,
      setItem: wrapWrite(storage.setItem),
      multiRemove: wrapWrite(storage.multiRemove),
    },
    fileStore: {
      ...fileStore,
      writeFile: wrapWrite(fileStore.writeFile),
      deleteFile: wrapWrite(fileStore.deleteFile),
    },
    recordBackend: {
      ...recordBackend,
      writeRecord: wrapRequest(recordBackend.writeRecord),
      deleteRecord: wrapRequest(recordBackend.deleteRecord),
    },
    mediaStore: {
      ...mediaStore,
      upload: wrapRequest(mediaStore.upload),
      remove: wrapRequest(mediaStore.remove),
    },
  };
}

/** Launches a signed-in app whose process can be killed and whose requests can arrive late. */
export async function createUnreliablePhone(services: TestServices) {
  const heldRequests: (() => void)[] = [];

  async function launchApp(): Promise<{ faults: Faults; session: Session }> {
    const faults = {
      remainingWriteCount: Infinity,
      remainingPromptRequestCount: Infinity,
      isTimedOut: false,
    };
    return { faults, session: await startSession(injectFaults(services, faults, heldRequests)) };
  }

  const phone = {
    services,
    ...(await launchApp()),
    killApp() {
      phone.faults.remainingWriteCount = 0;
      phone.session.runtime.stopRuntime();
    },
    async relaunchIfKilled() {
      if (phone.faults.remainingWriteCount > 0) return;
      phone.killApp();
      Object.assign(phone, await launchApp());
    },
    deliverHeldRequests() {
      for (const deliverRequest of heldRequests.splice(0)) deliverRequest();
    },
  };
  return phone;
}

export type UnreliablePhone = Awaited<ReturnType<typeof createUnreliablePhone>>;
