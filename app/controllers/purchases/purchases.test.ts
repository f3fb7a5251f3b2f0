import { createRefusal, PURCHASE_REFUSAL_REASONS, verifyPurchaseCallable } from '@vieira/core';
import { createTestServices, type TestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { relaunchApp, startSession } from '../../../test/utils/startRuntime';
import type { Session } from '../session/Session';
import { purchaseProduct, restorePurchases } from './purchases';

let services: TestServices;
let session: Session;

beforeEach(async () => {
  services = createTestServices();
  session = await startSession(services);
});

const getEntitlements = () => session.userStore.getState().entitlements;

function acceptReceipts(): void {
  services.functionClient.setHandler(verifyPurchaseCallable, ({ productId }) => ({
    entitlements: [productId],
  }));
}

it('keeps a purchased route unlocked after an offline restart', async () => {
  acceptReceipts();
  await purchaseProduct(session, 'route.le_puy');
  services.connectivity.setOnline(false);
  session = await relaunchApp(session);
  expect(getEntitlements()).toEqual(['route.le_puy']);
});

it.each(['cancelled', 'pending', 'failed'] as const)(
  'grants nothing for a %s payment',
  async (outcome) => {
    acceptReceipts();
    services.billing.setOutcome(outcome);
    expect(await purchaseProduct(session, 'unlimited')).toBe(outcome);
    expect(getEntitlements()).toEqual([]);
  },
);

it.each(PURCHASE_REFUSAL_REASONS)("reports the server's refusal %s", async (reason) => {
  services.functionClient.setHandler(verifyPurchaseCallable, () =>
    Promise.reject(createRefusal(reason, reason)),
  );
  expect(await purchaseProduct(session, 'unlimited')).toBe(reason);
});

it('completes an unverified purchase at the next start', async () => {
  expect(await purchaseProduct(session, 'unlimited')).toBe('unverified');
  acceptReceipts();
  session = await relaunchApp(session);
  expect(getEntitlements()).toEqual(['unlimited']);
});

it('completes a pending purchase that was approved in the background', async () => {
  acceptReceipts();
  services.billing.setOutcome('pending');
  await purchaseProduct(session, 'unlimited');
  services.device.setForeground(false);
  await services.billing.approvePendingPurchases();
  services.device.setForeground(true);
  await flushPromises();
  expect(getEntitlements()).toEqual(['unlimited']);
});

it('finishes a verified purchase with the store', async () => {
  acceptReceipts();
  await purchaseProduct(session, 'unlimited');
  expect(await services.billing.listUnfinishedReceipts()).toEqual([]);
});

it('does not charge for a route that Unlimited covers', async () => {
  acceptReceipts();
  await purchaseProduct(session, 'unlimited');
  await purchaseProduct(session, 'route.le_puy');
  expect(await services.billing.restore()).toHaveLength(1);
});

it('restores a purchase from the store', async () => {
  acceptReceipts();
  services.billing.restore = () =>
    Promise.resolve([{ store: 'appStore', productId: 'unlimited', token: '1' }]);
  await restorePurchases(session);
  expect(getEntitlements()).toEqual(['unlimited']);
});

it('reports a store account without purchases', async () => {
  expect(await restorePurchases(session)).toBe('nothingToRestore');
});
