import type { Feature } from '../runtime/Runtime';
import { restoreRouteSelection } from './routeSelection';

export const mapFeature: Feature = { startRuntime: restoreRouteSelection };
