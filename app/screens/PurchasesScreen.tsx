import { isProductUnlocked, UNLIMITED_PRODUCT_ID } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Column,
  Notice,
  Screen,
  ScreenHeader,
  ScreenScroll,
  Skeleton,
} from '../components/Common';
import { PaidRouteCover } from '../components/Purchases/PaidRouteCover';
import { PurchaseNotice } from '../components/Purchases/PurchaseNotice';
import { RouteBenefits } from '../components/Purchases/RouteBenefits';
import { StoreProblem } from '../components/Purchases/StoreProblem';
import { UnlimitedBanner } from '../components/Purchases/UnlimitedBanner';
import { useEntitlements } from '../hooks/purchases/useEntitlements';
import { usePurchaseActions } from '../hooks/purchases/usePurchaseActions';
import { useStoreProducts } from '../hooks/purchases/useStoreProducts';
import { useServices } from '../hooks/useRuntime';

export function PurchasesScreen() {
  const { t } = useTranslation('purchases');
  const { catalog } = useServices();
  const entitlements = useEntitlements();
  const { status, products, reload } = useStoreProducts();
  const actions = usePurchaseActions();

  function renderAction(productId: string) {
    if (isProductUnlocked(productId, entitlements)) {
      return <Notice tone="success" icon="checkmark-circle" message={t('owned')} />;
    }
    const product = products.find((candidate) => candidate.productId === productId);
    if (!product) return status === 'loading' && <Skeleton height={52} />;
    return (
      <Button
        variant={productId === UNLIMITED_PRODUCT_ID ? 'primary' : 'tonal'}
        label={t('buy', { price: product.displayPrice })}
        isBusy={actions.purchasingProductId === productId}
        onPress={() => actions.startPurchase(productId)}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader dismissal="back" title={t('title')} subtitle={t('subtitle')} />}
      footer={
        <Column gap="sm" fill>
          {actions.failedOutcome && <PurchaseNotice outcome={actions.failedOutcome} />}
          <Button
            variant="tonal"
            icon="refresh"
            label={t('restore')}
            isBusy={actions.isRestoring}
            isDisabled={status === 'offline' || status === 'unavailable'}
            onPress={actions.startRestore}
          />
        </Column>
      }
    >
      <ScreenScroll>
        <StoreProblem status={status} onRetry={reload} />
        <Card>
          <UnlimitedBanner />
          <AppText variant="caption" color="textMuted">
            {t('oneTime')}
          </AppText>
          {renderAction(UNLIMITED_PRODUCT_ID)}
        </Card>
        {catalog.listRoutes().map(
          (route) =>
            route.productId !== null && (
              <Card key={route.id}>
                <PaidRouteCover route={route} />
                <RouteBenefits />
                {renderAction(route.productId)}
              </Card>
            ),
        )}
        <AppText variant="small" color="textMuted" align="center">
          {t('freeRoutes')}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
