import type { Feature } from '../runtime/Runtime';
import { mapRoutePreference } from './routeSelection';

export const mapFeature: Feature = { startRuntime: mapRoutePreference.restoreStore };
