import { getRefusalReason } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  purchaseProduct,
  restorePurchases,
  type PurchaseOutcome,
} from '../../controllers/profile/purchases';
import { showFailure, showToast } from '../../controllers/runtime/toasts';
import type { Session } from '../../controllers/session/Session';
import { useAsyncAction } from '../useAsyncAction';
import { useRuntime } from '../useRuntime';
import { useRequireSession } from '../useSession';

/** Buys and restores, after sign-in for a guest. `problem` is an outcome that granted nothing. */
export function usePurchaseActions() {
  const { t } = useTranslation('purchases');
  const runtime = useRuntime();
  const requireSession = useRequireSession();
  const [problem, setProblem] = useState<PurchaseOutcome | null>(null);
  const [lastProductId, setLastProductId] = useState<string | null>(null);

  async function reportOutcome(request: Promise<PurchaseOutcome>): Promise<void> {
    setProblem(null);
    const outcome = await request;
    if (outcome === 'purchased' || outcome === 'restored') {
      runtime.services.device.playHaptic('success');
      showToast(runtime, t(`outcome.${outcome}`));
    } else {
      setProblem(outcome);
    }
  }

  function reportFailure(error: unknown): void {
    if (getRefusalReason(error, ['storeUnavailable'])) setProblem('storeUnavailable');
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
    problem,
    clearProblem: () => setProblem(null),
    purchasingProductId: purchase.isRunning ? lastProductId : null,
    isRestoring: restoration.isRunning,
    startPurchase: (productId: string) =>
      requireSession((session) => purchase.run(session, productId)),
    startRestore: () => requireSession(restoration.run),
  };
}
