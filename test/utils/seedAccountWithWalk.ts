import type { Walk } from '@vieira/core';
import { buildDemoWalk } from '../../dev/seed/buildDemoWalk';
import { seedAccount, seedWalk, type AdminClients } from '../../dev/seed/seedRecords';

export interface AccountWithWalkOptions extends Partial<Parameters<typeof buildDemoWalk>[0]> {
  user?: Parameters<typeof seedAccount>[1];
  getWalkChanges?: (walk: Walk) => Partial<Walk>;
}

export async function seedAccountWithWalk(
  clients: AdminClients,
  { user, getWalkChanges, ...walkOptions }: AccountWithWalkOptions = {},
) {
  const account = await seedAccount(clients, user);
  const demoWalk = buildDemoWalk({ ownerId: account.userId, ...walkOptions });
  const walk = { ...demoWalk.walk, ...getWalkChanges?.(demoWalk.walk) };
  await seedWalk(clients, { ...demoWalk, walk });
  return { ...demoWalk, account, walk };
}
