import { GRADIENTS, LIGHT_COLORS, MAP_COLORS } from '@vieira/core';

import type { MapPinKind } from './MapView';

/** A cluster looks like the first of these kinds that it contains. */
export const RANKED_PIN_KINDS = [
  'shelter',
  'other',
  'post',
  'photo',
  'hostel',
  'water',
  'food',
] as const satisfies MapPinKind[];

/** Pixels per point in the files that scripts/buildPins.ts writes. */
export const PIN_IMAGE_SCALE = 3;

/** In points. The tip is at the bottom centre; `headOffset` is the head's height above it. */
export const PIN_SIZE = { width: 38, height: 42, headOffset: 24 };

/** `icon` names an Ionicons glyph. Run `npm run build:pins` after a change. */
export const PIN_STYLES = {
  hostel: { icon: 'bed', color: MAP_COLORS.remaining },
  water: { icon: 'water', color: MAP_COLORS.position },
  food: { icon: 'restaurant', color: GRADIENTS.orange[1] },
  shelter: { icon: 'umbrella', color: GRADIENTS.green[1] },
  other: { icon: 'star', color: LIGHT_COLORS.textMuted },
  photo: { icon: 'camera', color: MAP_COLORS.walked },
  post: { icon: 'chatbubble', color: MAP_COLORS.post },
} as const satisfies Record<MapPinKind, { icon: string; color: string }>;
