import * as z from 'zod';
import { defineCallable } from '../common';

export const PURCHASE_REFUSAL_REASONS = [
  'cancelled',
  'pending',
  'refunded',
  'invalidReceipt',
  'receiptInUse',
] as const;
export type PurchaseRefusalReason = (typeof PURCHASE_REFUSAL_REASONS)[number];

export const receiptSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  productId: z.string().max(100),
  /** The App Store transaction id or the Google Play purchase token. It becomes a URL segment. */
  token: z.string().regex(/^\w[\w.-]{0,2047}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const verifyPurchaseCallable = defineCallable(
  'verifyPurchase',
  receiptSchema,
  z.object({ entitlements: z.array(z.string()) }),
);
