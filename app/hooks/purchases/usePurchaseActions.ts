import { getRefusalReason } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  purchaseProduct,
  restorePurchases,
  type PurchaseOutcome,
} from '../../controllers/purchases/purchases';
import { showFailure } from '../../controllers/runtime/toasts';
import type { Session } from '../../controllers/session/Session';
import { useAsyncAction } from '../useAsyncAction';
import { useRuntime } from '../useRuntime';
import { useRequireSession } from '../useSession';
import { useToast } from '../useToast';

/** Buys and restores, after sign-in for a guest. `failedOutcome` is an outcome that granted nothing. */
export function usePurchaseActions() {
  const { t } = useTranslation('purchases');
  const runtime = useRuntime();
  const showToast = useToast();
  const requireSession = useRequireSession();
  const [failedOutcome, setFailedOutcome] = useState<PurchaseOutcome | null>(null);
  const [lastProductId, setLastProductId] = useState<string | null>(null);

  async function reportOutcome(request: Promise<PurchaseOutcome>): Promise<void> {
    setFailedOutcome(null);
    const outcome = await request;
    if (outcome === 'purchased' || outcome === 'restored') {
      runtime.services.device.playHaptic('success');
      showToast(t(`outcome.${outcome}`));
    } else {
      setFailedOutcome(outcome);
    }
  }

  function reportFailure(error: unknown): void {
    if (getRefusalReason(error, ['storeUnavailable'])) setFailedOutcome('storeUnavailable');
    else showFailure(runtime, error);
  }

  const purchase = useAsyncAction((session: Session, productId: string) => {
    setLastProductId(productId);
    return reportOutcome(purchaseProduct(session, productId));
  }, reportFailure);
  const restoration = useAsyncAction(
    (session: Session) => reportOutcome(restorePurchases(session)),
    reportFailure,
  );

  return {
    failedOutcome,
    clearFailedOutcome: () => setFailedOutcome(null),
    purchasingProductId: purchase.isRunning ? lastProductId : null,
    isRestoring: restoration.isRunning,
    startPurchase: (productId: string) =>
      requireSession((session) => purchase.run(session, productId)),
    startRestore: () => requireSession(restoration.run),
  };
}
