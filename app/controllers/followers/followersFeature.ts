import type { Feature } from '../runtime/Runtime';
import { removePushToken, watchPushRegistration } from './pushRegistration';

export const followersFeature: Feature = {
  startRuntime: watchPushRegistration,
  prepareSignOut: removePushToken,
};
