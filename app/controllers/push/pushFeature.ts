import type { Feature } from '../runtime/Runtime';
import { removePushToken, watchPushRegistration } from './pushRegistration';

export const pushFeature: Feature = {
  startRuntime: watchPushRegistration,
  prepareSignOut: removePushToken,
};
