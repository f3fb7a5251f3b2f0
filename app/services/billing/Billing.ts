import type { Receipt } from '@vieira/core';

export interface StoreProduct {
  productId: string;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' | 'failed' };

/** The app store's billing. Without a store, a request is refused with `storeUnavailable`. */
export interface Billing {
  /** Omits the products that the store does not sell. */
  getProducts: (productIds: readonly string[]) => Promise<StoreProduct[]>;
  /** Shows the store's payment dialog. */
  purchase: (productId: string) => Promise<PurchaseResult>;
  /** Rereads every purchase of the store account. It may show the store's sign-in dialog. */
  restore: () => Promise<Receipt[]>;
  /** Returns the paid purchases not yet passed to `finishPurchase`, without any dialog. */
  listUnfinishedReceipts: () => Promise<Receipt[]>;
  finishPurchase: (receipt: Receipt) => Promise<void>;
}
