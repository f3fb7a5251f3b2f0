import type { Receipt } from '@vieira/core';

export interface StorePurchase {
  /** The same for every receipt of one purchase, restored receipts included. */
  purchaseId: string;
  status: 'purchased' | 'pending' | 'cancelled' | 'refunded';
  /** Present while the store waits for confirmation that the product was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface ReceiptVerifier {
  /** Returns null if the store has no such purchase of this app and product. */
  verifyReceipt: (receipt: Receipt) => Promise<StorePurchase | null>;
}
