import { receiptSchema, UNLIMITED_PRODUCT_ID, type Receipt } from '@vieira/core';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Billing } from '../../app/services/billing/Billing';
import { createUnavailableBilling } from '../../app/services/billing/createUnavailableBilling';
import { createScopedStorage } from '../../app/services/storage/createScopedStorage';
import type { KeyValueStorage } from '../../app/services/storage/KeyValueStorage';

export const FAKE_BILLING_OUTCOMES = [
  'purchased',
  'cancelled',
  'pending',
  'failed',
  'refunded',
  'forged',
  'unavailable',
] as const;
export type FakeBillingOutcome = (typeof FAKE_BILLING_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  store: StoreApi<{ outcome: FakeBillingOutcome }>;
  /** Selects how later purchases end. */
  setOutcome: (outcome: FakeBillingOutcome) => void;
  approvePendingPurchases: () => Promise<void>;
}

const transactionSchema = z.object({
  receipt: receiptSchema,
  state: z.enum(['pending', 'unfinished', 'finished']),
});
type TransactionState = z.infer<typeof transactionSchema>['state'];

const createId = () => Math.random().toString(36).slice(2);

/** A store account kept in `storage`. The fake verifier reads the outcome from a token's prefix. */
export function createFakeBilling({ storage }: { storage: KeyValueStorage }): FakeBilling {
  const store: FakeBilling['store'] = createStore(() => ({ outcome: 'purchased' }));
  const transactions = createScopedStorage({ storage, createId }, 'fakeBilling');
  const unavailableBilling = createUnavailableBilling();
  const isUnavailable = () => store.getState().outcome === 'unavailable';

  function writeTransaction(receipt: Receipt, state: TransactionState): Promise<void> {
    return transactions.writeValue(receipt.productId, { receipt, state });
  }

  async function listReceipts(...states: TransactionState[]): Promise<Receipt[]> {
    return (await transactions.readValues('', transactionSchema))
      .filter(({ state }) => states.includes(state))
      .map(({ receipt }) => receipt);
  }

  return {
    store,
    setOutcome: (outcome) => store.setState({ outcome }),
    async approvePendingPurchases() {
      for (const receipt of await listReceipts('pending')) {
        await writeTransaction(receipt, 'unfinished');
      }
    },
    async getProducts(productIds) {
      if (isUnavailable()) return unavailableBilling.getProducts(productIds);
      return productIds.map((productId) => ({
        productId,
        displayPrice: productId === UNLIMITED_PRODUCT_ID ? '€14.99' : '€5.99',
      }));
    },
    async purchase(productId) {
      const { outcome } = store.getState();
      if (outcome === 'unavailable') return unavailableBilling.purchase(productId);
      if (outcome === 'cancelled' || outcome === 'failed') return { status: outcome };
      const isPending = outcome === 'pending';
      const token = `${isPending ? 'purchased' : outcome}-${createId()}`;
      const receipt: Receipt = { store: 'googlePlay', productId, token };
      await writeTransaction(receipt, isPending ? 'pending' : 'unfinished');
      return isPending ? { status: 'pending' } : { status: 'purchased', receipt };
    },
    restore: () =>
      isUnavailable() ? unavailableBilling.restore() : listReceipts('unfinished', 'finished'),
    listUnfinishedReceipts: () => listReceipts('unfinished'),
    finishPurchase: (receipt) => writeTransaction(receipt, 'finished'),
  };
}
