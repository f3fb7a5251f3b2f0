import { SECOND_MS } from '@vieira/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDevFunctionServices } from '../../dev/functions/createDevFunctionServices';
import { seedAccount } from '../../dev/seed/seedRecords';
import { grantSignIn } from '../../functions/src/account/grantSignIn';
import { startEmulatorSession } from '../utils/startEmulatorSession';

/** Signs in to an unverified account by password, then proves its address elsewhere. */
async function startRevokedSession() {
  const functionServices = createDevFunctionServices();
  const account = await seedAccount(functionServices);
  await functionServices.auth.updateUser(account.userId, { emailVerified: false });
  const { services, session } = await startEmulatorSession(account);
  session.runtime.stopRuntime();
  // `auth_time` has a resolution of one second.
  await sleep(SECOND_MS);
  return { ...account, services, grant: await grantSignIn(functionServices, account.email) };
}

it('refuses the earlier password', async () => {
  const { services, email, password } = await startRevokedSession();
  await expect(services.auth.signInWithPassword(email, password)).rejects.toMatchObject({
    reason: 'wrongCredentials',
  });
});

it("denies a read with the earlier session's unexpired ID token", async () => {
  const { services } = await startRevokedSession();
  await expect(services.recordBackend.fetchRecord('walks', 'any')).rejects.toMatchObject({
    kind: 'denied',
  });
});

it('allows a write by the session that the code opens', async () => {
  const { services, userId, grant } = await startRevokedSession();
  await services.auth.signInWithCustomToken(grant.customToken);
  await expect(
    services.userBackend.updateUser(userId, { language: 'it' }),
  ).resolves.toBeUndefined();
});
