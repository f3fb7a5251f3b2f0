import {
  getRefusalReason,
  isProductUnlocked,
  isRetryableFailure,
  PURCHASE_REFUSAL_REASONS,
  verifyPurchaseCallable,
  type PurchaseRefusalReason,
  type Receipt,
} from '@vieira/core';
import { Mutex } from 'async-mutex';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import { showToast } from '../runtime/toasts';
import type { Session } from '../session/Session';
import { receiveUserFields } from '../session/userSettings';

export type PurchaseOutcome =
  | PurchaseRefusalReason
  | 'purchased'
  | 'restored'
  | 'nothingToRestore'
  | 'failed'
  | 'unverified'
  | 'storeUnavailable';

// Returning from the payment dialog starts `completeUnfinishedPurchases` on the same receipt.
const getPurchaseMutex = memoizePerOwner((_session: Session) => new Mutex());

async function verifyReceipt(session: Session, receipt: Receipt): Promise<PurchaseOutcome> {
  const { functionClient } = session.services;
  try {
    const { entitlements } = await functionClient.callFunction(verifyPurchaseCallable, receipt);
    await receiveUserFields(session, { entitlements });
    return 'purchased';
  } catch (error) {
    if (isRetryableFailure(error)) return 'unverified';
    const reason = getRefusalReason(error, PURCHASE_REFUSAL_REASONS);
    if (reason === null) throw error;
    return reason;
  }
}

/** Leaves the purchase unfinished until the server's answer is final, so the store redelivers it. */
async function redeemReceipt(session: Session, receipt: Receipt): Promise<PurchaseOutcome> {
  const outcome = await verifyReceipt(session, receipt);
  const isFinal = outcome !== 'unverified' && outcome !== 'pending';
  if (isFinal) await session.services.billing.finishPurchase(receipt);
  return outcome;
}

// Sequential, because each response replaces the whole list of entitlements.
async function redeemReceipts(session: Session, receipts: Receipt[]): Promise<PurchaseOutcome[]> {
  const outcomes: PurchaseOutcome[] = [];
  for (const receipt of receipts) outcomes.push(await redeemReceipt(session, receipt));
  return outcomes;
}

export function purchaseProduct(session: Session, productId: string): Promise<PurchaseOutcome> {
  return getPurchaseMutex(session).runExclusive(async () => {
    // A guest who chose an offer may have signed in to an account that already owns it.
    if (isProductUnlocked(productId, session.userStore.getState().entitlements)) return 'restored';
    const result = await session.services.billing.purchase(productId);
    return result.status === 'purchased' ? redeemReceipt(session, result.receipt) : result.status;
  });
}

/** Returns the outcome of the first receipt that granted nothing, if there is one. */
export function restorePurchases(session: Session): Promise<PurchaseOutcome> {
  return getPurchaseMutex(session).runExclusive(async () => {
    const outcomes = await redeemReceipts(session, await session.services.billing.restore());
    if (outcomes.length === 0) return 'nothingToRestore';
    return outcomes.find((outcome) => outcome !== 'purchased') ?? 'restored';
  });
}

/** Verifies the purchases that were interrupted, or approved while the app was closed. */
export function completeUnfinishedPurchases(session: Session): Promise<void> {
  const { runtime, services } = session;
  return getPurchaseMutex(session).runExclusive(async () => {
    const outcomes = await redeemReceipts(session, await services.billing.listUnfinishedReceipts());
    if (outcomes.includes('purchased')) {
      showToast(runtime, runtime.i18n.t('outcome.purchased', { ns: 'purchases' }));
    }
  });
}
