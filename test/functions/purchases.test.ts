import type { Receipt } from '@vieira/core';
import { seedAccount } from '../../dev/seed/seedRecords';
import { fetchUser } from '../../functions/src/common/documents';
import { createPurchaseFunctions } from '../../functions/src/purchases/createPurchaseFunctions';
import { recheckRecentPurchases } from '../../functions/src/purchases/verifyPurchase';
import { callFunction, createIsolatedServices } from '../utils/functionsHarness';

const RECEIPT: Receipt = { store: 'googlePlay', productId: 'route.le_puy', token: 'purchased-1' };
let services: ReturnType<typeof createIsolatedServices>;
let userId: string;

beforeEach(async () => {
  services = createIsolatedServices();
  ({ userId } = await seedAccount(services));
});

function submitReceipt(fields: Partial<Receipt> = {}, callerId: string | null = userId) {
  const { verifyPurchase } = createPurchaseFunctions(services);
  return callFunction(verifyPurchase, callerId, { ...RECEIPT, ...fields });
}

async function fetchEntitlements() {
  return (await fetchUser(services.firestore, userId))?.entitlements;
}

function refundPurchase(refundedToken: string): void {
  services.receiptVerifier.verifyReceipt = ({ token }) =>
    Promise.resolve({
      purchaseId: token,
      status: token === refundedToken ? 'refunded' : 'purchased',
    });
}

it('writes the entitlement of a verified receipt', async () => {
  await submitReceipt();
  expect(await fetchEntitlements()).toEqual(['route.le_puy']);
});

it('accepts the same receipt again from its owner', async () => {
  await submitReceipt();
  expect(await submitReceipt()).toEqual({ entitlements: ['route.le_puy'] });
});

it.each([
  [{ token: 'cancelled-1' }, 'cancelled'],
  [{ token: 'pending-1' }, 'pending'],
  [{ token: 'refunded-1' }, 'refunded'],
  [{ token: 'forged-1' }, 'invalidReceipt'],
  [{ productId: 'admin' }, 'invalidReceipt'],
  [{ token: '../purchased-1' }, 'invalidRequest'],
])('grants nothing for %j', async (fields, reason) => {
  await expect(submitReceipt(fields)).rejects.toMatchObject({ details: { reason } });
  expect(await fetchEntitlements()).toEqual([]);
});

it('refuses a guest', () =>
  expect(submitReceipt({}, null)).rejects.toMatchObject({ code: 'unauthenticated' }));

it('refuses a receipt replayed by another account', async () => {
  await submitReceipt();
  const otherAccount = await seedAccount(services);
  await expect(submitReceipt({}, otherAccount.userId)).rejects.toMatchObject({
    details: { reason: 'receiptInUse' },
  });
});

it('refuses a receipt replayed for another product', async () => {
  await submitReceipt();
  await expect(submitReceipt({ productId: 'unlimited' })).rejects.toMatchObject({
    details: { reason: 'invalidReceipt' },
  });
});

it('acknowledges a purchase after granting it', async () => {
  let entitlementsAtAcknowledgement: string[] | undefined;
  const acknowledgePurchase = async () => {
    entitlementsAtAcknowledgement = await fetchEntitlements();
  };
  services.receiptVerifier.verifyReceipt = () =>
    Promise.resolve({ purchaseId: '1', status: 'purchased', acknowledgePurchase });
  await submitReceipt();
  expect(entitlementsAtAcknowledgement).toEqual(['route.le_puy']);
});

it('removes the entitlement of a purchase that is refunded later', async () => {
  await submitReceipt();
  refundPurchase(RECEIPT.token);
  await recheckRecentPurchases(services);
  expect(await fetchEntitlements()).toEqual([]);
});

it('keeps an entitlement that a second purchase still covers', async () => {
  await submitReceipt();
  await submitReceipt({ store: 'appStore', token: 'purchased-2' });
  refundPurchase(RECEIPT.token);
  await recheckRecentPurchases(services);
  expect(await fetchEntitlements()).toEqual(['route.le_puy']);
});
