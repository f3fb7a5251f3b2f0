import type { Bounds } from '@vieira/core';
import fc from 'fast-check';

import { buildOfflineMask } from './offlineMask';

const degreesArbitrary = fc.integer({ min: 1, max: 8 });
const boundsArbitrary = fc
  .tuple(degreesArbitrary, degreesArbitrary, degreesArbitrary, degreesArbitrary)
  .map(([west, south, width, height]): Bounds => [west, south, west + width, south + height]);

it('masks a cell exactly when no ready pack contains it', () => {
  fc.assert(
    fc.property(
      fc.array(boundsArbitrary),
      degreesArbitrary,
      degreesArbitrary,
      (readyBounds, lon, lat) => {
        const containsCell = ([west, south, east, north]: Bounds) =>
          lon >= west && lon < east && lat >= south && lat < north;
        const maskBounds = buildOfflineMask(readyBounds).features.map(({ bbox }) => bbox as Bounds);
        expect(maskBounds.some(containsCell)).toBe(!readyBounds.some(containsCell));
      },
    ),
    { seed: 1 },
  );
});
