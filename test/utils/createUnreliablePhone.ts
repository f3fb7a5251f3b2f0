import { AppError } from '@vieira/core';
import type { Session } from '../../app/controllers/session/Session';
import type { Services } from '../../app/services/Services';
import type { TestServices } from './createTestServices';
import { createWriteLimit, type WriteLimit } from './createWriteLimit';
import { interceptSideEffects, type Interceptor } from './interceptSideEffects';
import { startSession } from './startRuntime';

/** The faults of one app process. Tests assign to these fields. */
interface Faults {
  /** Counts local writes and requests. */
  writeLimit: WriteLimit;
  /** After this many more requests, one is held back on its way to the server. */
  requestCountBeforeHold: number;
  /** Whether the held request times out in the app. */
  isTimedOut: boolean;
}

/** Wraps `services` so that their writes obey `faults`. Held requests go to `heldRequests`. */
function injectFaults(services: Services, faults: Faults, heldRequests: (() => void)[]): Services {
  const holdRequest: Interceptor = (send) => {
    if (faults.requestCountBeforeHold-- !== 0) return send();
    return new Promise((resolve, reject) => {
      heldRequests.push(() => void send().then(resolve, reject));
      if (faults.isTimedOut) reject(new AppError('timeout', 'Simulated timeout'));
    });
  };

  const { interceptCall } = faults.writeLimit;
  return interceptSideEffects(services, {
    interceptWrite: interceptCall,
    interceptRequest: (send) => interceptCall(() => holdRequest(send)),
  });
}

/** Launches a signed-in app whose process can be killed and whose requests can arrive late. */
export async function createUnreliablePhone(services: TestServices) {
  const heldRequests: (() => void)[] = [];

  async function launchApp(): Promise<{ faults: Faults; session: Session }> {
    const faults = {
      writeLimit: createWriteLimit(),
      requestCountBeforeHold: Infinity,
      isTimedOut: false,
    };
    return { faults, session: await startSession(injectFaults(services, faults, heldRequests)) };
  }

  const phone = {
    services,
    ...(await launchApp()),
    killApp() {
      phone.faults.writeLimit.remainingCount = 0;
      phone.session.runtime.stopRuntime();
    },
    async relaunchIfKilled() {
      if (phone.faults.writeLimit.remainingCount > 0) return;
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
