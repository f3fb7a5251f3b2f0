import { createAccountFunctions } from './account/createAccountFunctions';
import { createConnectionFunctions } from './connections/createConnectionFunctions';
import { createFollowerFunctions } from './followers/createFollowerFunctions';
import { createForecastFunctions } from './forecasts/createForecastFunctions';
import type { FunctionServices } from './FunctionServices';
import { createMediaFunctions } from './media/createMediaFunctions';
import { createPurchaseFunctions } from './purchases/createPurchaseFunctions';
import { createPushFunctions } from './push/createPushFunctions';
import { createTrailFunctions } from './trail/createTrailFunctions';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(services: FunctionServices) {
  return {
    ...createAccountFunctions(services),
    ...createConnectionFunctions(services),
    ...createFollowerFunctions(services),
    ...createForecastFunctions(services),
    ...createMediaFunctions(services),
    ...createPurchaseFunctions(services),
    ...createPushFunctions(services),
    ...createTrailFunctions(services),
  };
}
