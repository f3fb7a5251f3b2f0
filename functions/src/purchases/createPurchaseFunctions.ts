import { verifyPurchaseCallable } from '@vieira/core';
import { onSchedule } from 'firebase-functions/scheduler';
import { createUserCallable } from '../common/createCallable';
import type { FunctionServices } from '../FunctionServices';
import { recheckRecentPurchases, verifyPurchase } from './verifyPurchase';

export function createPurchaseFunctions(services: FunctionServices) {
  return {
    verifyPurchase: createUserCallable(services, verifyPurchaseCallable, verifyPurchase),
    recheckRecentPurchases: onSchedule({ schedule: 'every 24 hours', timeoutSeconds: 1800 }, () =>
      recheckRecentPurchases(services),
    ),
  };
}
