import { groupBy } from 'es-toolkit';

import type { MapPin } from './MapView';

/** About 20 m, the width of a pin at the zoom level where clustering ends. */
const SPACING_DEGREES = 0.0002;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Moves pins with equal coordinates onto a small spiral, so that each can be pressed. */
export function spreadCoincidentPins(pins: readonly MapPin[] = []): MapPin[] {
  const groups = Object.values(groupBy(pins, ({ coordinates }) => coordinates.join()));
  return groups.flatMap((group) =>
    group.map((pin, index): MapPin => {
      const [lon, lat] = pin.coordinates;
      const radius = SPACING_DEGREES * Math.sqrt(index);
      const angle = GOLDEN_ANGLE * index;
      return {
        ...pin,
        coordinates: [lon + radius * Math.cos(angle), lat + radius * Math.sin(angle)],
      };
    }),
  );
}
