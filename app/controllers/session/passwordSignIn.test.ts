import { AppError } from '@vieira/core';
import { noop } from 'es-toolkit';
import { createTestServices } from '../../../test/utils/createTestServices';
import { startRuntime } from '../../../test/utils/startRuntime';
import { createAccount } from './passwordSignIn';

const fields = { email: 'anna@example.com', password: 'buen-camino', displayName: 'Anna' };

it('completes an interrupted sign-up with the typed name', async () => {
  const services = createTestServices();
  const timeout = new AppError('timeout', 'Simulated timeout');
  jest.spyOn(services.userBackend, 'fetchOrCreateUser').mockRejectedValueOnce(timeout);
  const runtime = await startRuntime(services);
  await createAccount(runtime, fields).catch(noop);
  await createAccount(runtime, fields);
  expect(services.userBackend.getUser('anna')?.displayName).toBe('Anna');
});

it('refuses an address that is registered with another password', async () => {
  const services = createTestServices();
  await services.auth.signUp(fields.email, 'another-password');
  await expect(createAccount(await startRuntime(services), fields)).rejects.toMatchObject({
    reason: 'emailInUse',
  });
});
