import { AppError } from '@vieira/core';
import { noop } from 'es-toolkit';
import type { FakeConnectivity } from '../../dev/fakes/createFakeConnectivity';
import type { Random } from './createRandom';

export const DELIVERY_WEIGHTS = {
  immediate: 25,
  /** The request times out and never reaches the server. */
  lostRequest: 1,
  /** The server applies the request, and the app sees a timeout. */
  lostResponse: 1,
  /** The app waits until the held request is delivered. */
  hung: 1,
  /** The app sees a timeout, and the held request reaches the server after later ones. */
  late: 2,
  /** The request succeeds, and a held copy reaches the server after later ones. */
  duplicated: 2,
};
type Delivery = keyof typeof DELIVERY_WEIGHTS;

/** Carries the requests of one phone. It injects faults while `hasFaults` is true. */
export function createUnreliableNetwork(random: Random, connectivity: FakeConnectivity) {
  const heldRequests: (() => Promise<unknown>)[] = [];
  const deliveries: Delivery[] = [];
  let inFlightCount = 0;

  async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    function send(): Promise<Result> {
      inFlightCount++;
      return request().finally(() => inFlightCount--);
    }

    if (!connectivity.store.getState().isOnline)
      throw new AppError('offline', 'Simulated signal loss');
    const delivery = network.hasFaults ? random.drawWeightedKey(DELIVERY_WEIGHTS) : 'immediate';
    deliveries.push(delivery);
    const timeout = new AppError('timeout', `Simulated delivery "${delivery}"`);
    switch (delivery) {
      case 'immediate':
        return send();
      case 'lostRequest':
        throw timeout;
      case 'lostResponse':
        await send().catch(noop);
        throw timeout;
      case 'hung':
        return new Promise((resolve, reject) =>
          heldRequests.push(() => send().then(resolve, reject)),
        );
      case 'late':
        heldRequests.push(send);
        throw timeout;
      case 'duplicated':
        return send().finally(() => heldRequests.push(send));
    }
  }

  /** Delivers the newest first, whether or not the process that sent them is still running. */
  async function deliverHeldRequests(): Promise<void> {
    for (const send of heldRequests.splice(0).reverse()) await send().catch(noop);
  }

  const network = {
    hasFaults: true,
    deliveries,
    sendRequest,
    deliverHeldRequests,
    /** A held request does not count. */
    isIdle: () => inFlightCount === 0,
  };
  return network;
}

export type UnreliableNetwork = ReturnType<typeof createUnreliableNetwork>;
