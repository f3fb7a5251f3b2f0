import { registerPushTokenCallable, unregisterPushTokenCallable } from '@vieira/core';
import { createTestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { startRuntime, startSession } from '../../../test/utils/startRuntime';
import { signOut } from '../session/sessionLifecycle';
import { requestPushPermission } from './pushRegistration';

async function startPhone() {
  const services = createTestServices();
  const serverTokens = new Set<string>();
  services.functionClient.setHandler(registerPushTokenCallable, ({ value }) => {
    serverTokens.add(value);
    return null;
  });
  services.functionClient.setHandler(unregisterPushTokenCallable, ({ value }) => {
    serverTokens.delete(value);
    return null;
  });
  const session = await startSession(services);
  async function listServerTokens(): Promise<string[]> {
    await flushPromises();
    return [...serverTokens];
  }
  return { services, session, listServerTokens };
}

async function startRegisteredPhone() {
  const phone = await startPhone();
  await requestPushPermission(phone.session);
  expect(await phone.listServerTokens()).toHaveLength(1);
  return phone;
}

it('registers no token while permission is denied', async () => {
  const { services, session, listServerTokens } = await startPhone();
  await services.push.setPermission('denied');
  await requestPushPermission(session);
  expect(await listServerTokens()).toEqual([]);
});

it('registers when permission was granted in the system settings', async () => {
  const { services, listServerTokens } = await startPhone();
  services.device.setForeground(false);
  await services.push.setPermission('granted');
  services.device.setForeground(true);
  expect(await listServerTokens()).toHaveLength(1);
});

it('replaces a rotated token', async () => {
  const { services, listServerTokens } = await startRegisteredPhone();
  await services.push.rotateToken();
  expect(await listServerTokens()).toEqual([(await services.push.registerDevice()).value]);
});

it('removes the token at sign-out', async () => {
  const { session, listServerTokens } = await startRegisteredPhone();
  await signOut(session);
  expect(await listServerTokens()).toEqual([]);
});

it('removes the token at the next launch after an offline sign-out', async () => {
  const { services, session, listServerTokens } = await startRegisteredPhone();
  session.runtime.deviceStore.setState({ isOnline: false });
  await signOut(session);
  session.runtime.stopRuntime();
  expect(await listServerTokens()).toHaveLength(1);

  await startRuntime(services);

  expect(await listServerTokens()).toEqual([]);
});
