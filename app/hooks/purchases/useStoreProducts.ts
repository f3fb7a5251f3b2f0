import { getRefusalReason, listProductIds } from '@vieira/core';
import { useEffect, useState } from 'react';
import type { StoreProduct } from '../../services/billing/Billing';
import type { Services } from '../../services/Services';
import { useIsOnline, useServices } from '../useRuntime';

export type StoreStatus = 'loading' | 'ready' | 'offline' | 'unavailable' | 'failed';

interface ProductListing {
  status: StoreStatus;
  products: StoreProduct[];
}

const LOADING_LISTING: ProductListing = { status: 'loading', products: [] };
const OFFLINE_LISTING: ProductListing = { status: 'offline', products: [] };

async function fetchListing({ billing, catalog }: Services): Promise<ProductListing> {
  try {
    const products = await billing.getProducts(listProductIds(catalog));
    return { status: products.length > 0 ? 'ready' : 'unavailable', products };
  } catch (error) {
    const status = getRefusalReason(error, ['storeUnavailable']) ? 'unavailable' : 'failed';
    return { status, products: [] };
  }
}

/** Loads the store's prices while `isEnabled`, and again when the signal returns. */
export function useStoreProducts(isEnabled = true): ProductListing & { reload: () => void } {
  const services = useServices();
  const isOnline = useIsOnline();
  const [listing, setListing] = useState(LOADING_LISTING);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isEnabled || !isOnline) return;
    let isCurrent = true;
    void fetchListing(services).then((result) => {
      if (isCurrent) setListing(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [services, isEnabled, isOnline, attemptCount]);

  return {
    ...(isOnline ? listing : OFFLINE_LISTING),
    reload: () => {
      setListing(LOADING_LISTING);
      setAttemptCount(attemptCount + 1);
    },
  };
}
