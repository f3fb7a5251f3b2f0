import type { createEmulatorServices } from '../utils/createEmulatorServices';
import type { ItemModel } from './createItemModel';
import type { Random } from './createRandom';
import type { UnreliableNetwork } from './createUnreliableNetwork';
import type { KillableApp } from './launchKillableApp';

/** The state that the steps of one run share. */
export interface Simulation {
  /** The phone and its server, without interception. */
  services: ReturnType<typeof createEmulatorServices>;
  app: KillableApp;
  network: UnreliableNetwork;
  model: ItemModel;
  random: Random;
  walkId: string;
  /** The conversation with the second walker. */
  pairId: string;
}

export type Step = (simulation: Simulation) => Promise<void> | void;
