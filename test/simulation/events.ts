import { MINUTE_MS } from '@vieira/core';
import { noop } from 'es-toolkit';
import { flushPromises } from '../utils/flushPromises';
import { waitUntil } from '../utils/waitUntil';
import type { Simulation, Step } from './Simulation';

/** Exceeds the number of local writes of any one action, so that a kill can interrupt each. */
const MAX_WRITES_BEFORE_KILL = 10;
const FLUSH_TIMEOUT_MS = 2 * MINUTE_MS;

export function scheduleKill({ app, random }: Simulation): void {
  app.scheduleKill(random.drawInteger(MAX_WRITES_BEFORE_KILL));
}

/** Resolves when the queue is empty, or waits for a retry, a signal or a hung request. */
export async function flushQueue({ app, network }: Simulation): Promise<void> {
  const { queue } = await app.getSession();
  void queue.flushOperationsNow();
  await flushPromises();
  await waitUntil(() => app.isIdle() && network.isIdle(), FLUSH_TIMEOUT_MS);
}

const EVENTS = {
  doNothing: noop,
  scheduleKill,
  loseSignal: ({ services }) => services.connectivity.setOnline(false),
  regainSignal: ({ services }) => services.connectivity.setOnline(true),
  deliverHeldRequests: ({ network }) => network.deliverHeldRequests(),
  flushQueue,
} satisfies Record<string, Step>;

const EVENT_WEIGHTS: Record<keyof typeof EVENTS, number> = {
  doNothing: 2,
  scheduleKill: 3,
  loseSignal: 1,
  regainSignal: 3,
  deliverHeldRequests: 2,
  flushQueue: 4,
};

/** Changes the conditions under which the next step runs. */
export async function applyRandomEvent(simulation: Simulation): Promise<void> {
  await EVENTS[simulation.random.drawWeightedKey(EVENT_WEIGHTS)](simulation);
}
