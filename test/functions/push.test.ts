import type { PushToken } from '@vieira/core';
import { seedAccount } from '../../dev/seed/seedRecords';
import { createPushFunctions } from '../../functions/src/push/createPushFunctions';
import { sendPushToUser } from '../../functions/src/push/sendPushToUser';
import { callFunction, createIsolatedServices } from '../utils/functionsHarness';

jest.mock('firebase-functions/logger');

const ANDROID_TOKEN: PushToken = { provider: 'fcm', value: 'android:token' };
const IOS_TOKEN: PushToken = { provider: 'apns', value: 'abc123' };

let services: ReturnType<typeof createIsolatedServices>;
let userId: string;

const registerToken = (ownerId: string, token: PushToken) =>
  callFunction(createPushFunctions(services).registerPushToken, ownerId, token);
const sendPush = (body = 'Hi') =>
  sendPushToUser(services, userId, () => ({ title: 'Jonas', body, payload: { pairId: 'pair' } }));
const countTokens = async () => (await services.firestore.collection('pushTokens').get()).size;

beforeEach(async () => {
  services = createIsolatedServices();
  ({ userId } = await seedAccount(services));
  await registerToken(userId, ANDROID_TOKEN);
});

it('sends to every phone of the user', async () => {
  await registerToken(userId, IOS_TOKEN);
  await sendPush();
  expect(await services.pushSender.listPushes(ANDROID_TOKEN)).toHaveLength(1);
  expect(await services.pushSender.listPushes(IOS_TOKEN)).toHaveLength(1);
});

it('stops sending to a token that another account registers', async () => {
  await registerToken('next-user', ANDROID_TOKEN);
  await sendPush();
  expect(await services.pushSender.listPushes(ANDROID_TOKEN)).toEqual([]);
});

it('lets a signed-out phone unregister its token', async () => {
  await callFunction(createPushFunctions(services).unregisterPushToken, null, ANDROID_TOKEN);
  expect(await countTokens()).toBe(0);
});

it('deletes an expired token', async () => {
  jest.spyOn(services.pushSender, 'sendPush').mockResolvedValue('tokenExpired');
  await sendPush();
  expect(await countTokens()).toBe(0);
});

it('keeps the token after any other failure', async () => {
  jest.spyOn(services.pushSender, 'sendPush').mockRejectedValue(new Error('Timeout'));
  await sendPush();
  expect(await countTokens()).toBe(1);
});

it('truncates a long body between characters', async () => {
  await sendPush('🥾'.repeat(2000));
  const [push] = await services.pushSender.listPushes(ANDROID_TOKEN);
  expect(push?.body).toBe(`${'🥾'.repeat(239)}…`);
});
