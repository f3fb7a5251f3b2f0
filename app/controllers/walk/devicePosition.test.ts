import { HOUR_MS } from '@vieira/core';
import { createTestServices } from '../../../test/utils/createTestServices';
import { startSession } from '../../../test/utils/startRuntime';
import { startWalker } from '../../../test/utils/startWalker';
import { getRecentPosition } from './devicePosition';

it('returns null without showing the permission prompt', async () => {
  const services = createTestServices();
  expect(await getRecentPosition(await startSession(services))).toBeNull();
  expect(await services.location.getAccess()).toBe('undetermined');
});

it("prefers the system's cached fix to an old tracked position", async () => {
  const { services, session } = await startWalker(0.1);
  services.clock.advanceTime(HOUR_MS);
  services.location.setPosition([-8, 43]);
  expect(await getRecentPosition(session)).toEqual([-8, 43]);
});
