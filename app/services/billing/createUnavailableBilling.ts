import { createRefusal } from '@vieira/core';
import type { Billing } from './Billing';

function refuseRequest(): Promise<never> {
  return Promise.reject(createRefusal('storeUnavailable', 'This build has no store adapter'));
}

export function createUnavailableBilling(): Billing {
  return {
    getProducts: refuseRequest,
    purchase: refuseRequest,
    restore: refuseRequest,
    listUnfinishedReceipts: () => Promise.resolve([]),
    finishPurchase: refuseRequest,
  };
}
