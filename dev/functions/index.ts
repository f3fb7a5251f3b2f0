import { FUNCTIONS_REGION } from '@vieira/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { createPublicCallable } from '../../functions/src/common/createCallable';
import { createFunctions } from '../../functions/src/createFunctions';
import { listRecordedPushesCallable } from '../fakes/recordedPush';
import { createDevFunctionServices } from './createDevFunctionServices';
import { createMapTileFunction } from './createMapTileFunction';

setGlobalOptions({ region: FUNCTIONS_REGION });
const services = createDevFunctionServices();

export = {
  ...createFunctions(services),
  listRecordedPushes: createPublicCallable(
    listRecordedPushesCallable,
    services.pushSender.listPushes,
  ),
  mapTile: createMapTileFunction(),
};
