import { useIsFocused } from '@react-navigation/native';
import { isRouteLocked, UNLIMITED_PRODUCT_ID } from '@vieira/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useEntitlements } from '../../hooks/purchases/useEntitlements';
import { usePurchaseActions } from '../../hooks/purchases/usePurchaseActions';
import { useStoreProducts } from '../../hooks/purchases/useStoreProducts';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useSession';
import { Button, Column, Sheet, Skeleton, type SheetControl } from '../Common';
import { OfferOption } from './OfferOption';
import { PaidRouteCover } from './PaidRouteCover';
import { PurchaseNotice } from './PurchaseNotice';
import { RouteBenefits } from './RouteBenefits';
import { StoreProblem } from './StoreProblem';

/** In a lower window, the cover would push the purchase button out of view. */
const MIN_WINDOW_HEIGHT_FOR_COVER = 720;

interface UnlockSheetProps extends SheetControl {
  routeId: string;
  /** Called after `onClose` when a purchase, a restore or a sign-in unlocks the route. */
  onUnlocked?: () => void;
}

export function UnlockSheet({ routeId, isOpen, onClose, onUnlocked }: UnlockSheetProps) {
  const { t } = useTranslation('purchases');
  const { catalog } = useServices();
  const { language } = useFormatter();
  const hasCover = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_COVER;
  const user = useUser();
  const entitlements = useEntitlements();
  const isFocused = useIsFocused();
  const { status, products, reload } = useStoreProducts(isOpen);
  const actions = usePurchaseActions();
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);

  const route = catalog.listRoutes().find(({ id }) => id === routeId);
  const isUnlocked = route !== undefined && !isRouteLocked(route, entitlements);
  const offers = [route?.productId, UNLIMITED_PRODUCT_ID].flatMap((offerId) =>
    products.filter(({ productId }) => productId === offerId),
  );
  const selectedOffer =
    offers.find(({ productId }) => productId === selectedProductId) ?? offers[0];

  function closeSheet(): void {
    actions.clearFailedOutcome();
    onClose();
  }

  const handleUnlock = useEffectEvent(() => {
    onClose();
    onUnlocked?.();
  });
  useEffect(() => {
    if (isOpen && isFocused && isUnlocked) handleUnlock();
  }, [isOpen, isFocused, isUnlocked]);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={route && !hasCover ? route.name[language] : t('unlockTitle')}
      subtitle={t('oneTime')}
    >
      {route && hasCover && <PaidRouteCover route={route} />}
      <RouteBenefits />
      {status === 'loading' && <Skeleton height={250} />}
      <StoreProblem status={status} onRetry={reload} />
      {selectedOffer && (
        <Column gap="sm" role="radiogroup" aria-label={t('offers')}>
          {offers.map((offer) => (
            <OfferOption
              key={offer.productId}
              product={offer}
              isSelected={offer === selectedOffer}
              onPress={() => setSelectedProductId(offer.productId)}
            />
          ))}
        </Column>
      )}
      {actions.failedOutcome && <PurchaseNotice outcome={actions.failedOutcome} />}
      {selectedOffer && (
        <Column gap="xs">
          <Button
            icon={user ? 'lock-open' : 'log-in-outline'}
            label={user ? t('buy', { price: selectedOffer.displayPrice }) : t('signInToBuy')}
            isBusy={actions.purchasingProductId !== null}
            onPress={() => actions.startPurchase(selectedOffer.productId)}
          />
          <Button
            isCompact
            variant="text"
            label={t('restore')}
            isBusy={actions.isRestoring}
            onPress={actions.startRestore}
          />
        </Column>
      )}
    </Sheet>
  );
}
