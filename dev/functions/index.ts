import { FUNCTIONS_REGION } from '@vieira/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDevFunctionServices } from './createDevFunctionServices';

setGlobalOptions({ region: FUNCTIONS_REGION });

export = createFunctions(createDevFunctionServices());
