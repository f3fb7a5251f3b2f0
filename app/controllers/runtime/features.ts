import { connectionsFeature } from '../connections/connectionsFeature';
import { mapFeature } from '../map/mapFeature';
import { offlineMapsFeature } from '../offlineMaps/offlineMapsFeature';
import { photosFeature } from '../photos/photosFeature';
import { profileFeature } from '../profile/profileFeature';
import { pushFeature } from '../push/pushFeature';
import { syncFeature } from '../sync/syncFeature';
import { trailFeature } from '../trail/trailFeature';
import { walkFeature } from '../walk/walkFeature';
import type { Feature } from './Runtime';

/** Sessions start these in order. */
export const FEATURES: readonly Feature[] = [
  syncFeature,
  walkFeature,
  photosFeature,
  pushFeature,
  trailFeature,
  connectionsFeature,
  mapFeature,
  offlineMapsFeature,
  profileFeature,
];
