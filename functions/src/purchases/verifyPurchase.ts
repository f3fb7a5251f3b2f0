import { createRefusal, DAY_MS, listProductIds, type Receipt } from '@vieira/core';
import * as logger from 'firebase-functions/logger';
import { hashText } from '../common/tokens';
import type { FunctionServices } from '../FunctionServices';
import { grantEntitlement, purchaseBindingSchema, revokeEntitlement } from './entitlements';
import type { StorePurchase } from './ReceiptVerifier';

const REFUND_WINDOW_MS = 90 * DAY_MS;

function isReversed({ status }: StorePurchase): boolean {
  return status === 'refunded' || status === 'cancelled';
}

export async function verifyPurchase(services: FunctionServices, userId: string, receipt: Receipt) {
  const { catalog, firestore, receiptVerifier } = services;
  const { store, productId } = receipt;
  const isKnownProduct = listProductIds(catalog).includes(productId);
  const purchase = isKnownProduct ? await receiptVerifier.verifyReceipt(receipt) : null;
  if (!purchase) {
    throw createRefusal('invalidReceipt', `${store} has no such purchase of "${productId}"`);
  }

  const bindingReference = firestore
    .collection('purchases')
    .doc(hashText(`${store}/${purchase.purchaseId}`));
  if (isReversed(purchase)) await revokeEntitlement(services, bindingReference);
  if (purchase.status !== 'purchased') {
    throw createRefusal(purchase.status, `The purchase of "${productId}" is ${purchase.status}`);
  }

  const entitlements = await grantEntitlement(services, bindingReference, userId, receipt);
  await purchase.acknowledgePurchase?.();
  return { entitlements };
}

/** Applies refunds, which a phone never reports, and repeats acknowledgements that failed. */
export async function recheckRecentPurchases(services: FunctionServices): Promise<void> {
  const { clock, firestore, receiptVerifier } = services;
  const bindings = await firestore
    .collection('purchases')
    .where('grantedAt', '>', clock.getTime() - REFUND_WINDOW_MS)
    .orderBy('grantedAt', 'desc')
    .get();
  for (const binding of bindings.docs) {
    try {
      const receipt = purchaseBindingSchema.parse(binding.data());
      const purchase = await receiptVerifier.verifyReceipt(receipt);
      if (purchase && isReversed(purchase)) await revokeEntitlement(services, binding.ref);
      if (purchase?.status === 'purchased') await purchase.acknowledgePurchase?.();
    } catch (error) {
      logger.error(`Cannot recheck purchase ${binding.id}`, error);
    }
  }
}
