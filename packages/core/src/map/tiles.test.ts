import fc from 'fast-check';
import { range } from 'es-toolkit';
import type { Bounds } from '../geometry';
import { countTilePacks, countTiles } from './tiles';

const WORLD: Bounds = [-180, -90, 180, 90];

/** The OpenStreetMap wiki's formula, with every tile listed. */
function listTileKeys([west, south, east, north]: Bounds, zoom: number): string[] {
  const getColumn = (lon: number) => Math.floor(((lon + 180) / 360) * 2 ** zoom);
  const getRow = (lat: number) => {
    const radians = (lat * Math.PI) / 180;
    return Math.floor(
      ((1 - Math.log(Math.tan(radians) + 1 / Math.cos(radians)) / Math.PI) / 2) * 2 ** zoom,
    );
  };
  const rows = range(getRow(north), getRow(south) + 1);
  return range(getColumn(west), getColumn(east) + 1).flatMap((column) =>
    rows.map((row) => `${column}/${row}`),
  );
}

it('counts a tile once when boxes overlap', () => {
  const boxArbitrary = fc
    .tuple(fc.integer({ min: -9, max: 3 }), fc.integer({ min: 36, max: 45 }), fc.nat(5), fc.nat(5))
    .map(([west, south, width, height]): Bounds => [west, south, west + width, south + height]);
  fc.assert(
    fc.property(fc.array(boxArbitrary), (boxes) => {
      expect(countTiles(boxes, 8)).toBe(new Set(boxes.flatMap((box) => listTileKeys(box, 8))).size);
    }),
    { seed: 1 },
  );
});

it('counts every tile of the world', () => {
  expect(countTiles([WORLD], 14)).toBe(4 ** 14);
});

it('needs one tile pack in each zoom band for a point', () => {
  expect(countTilePacks([[-7.41, 42.78, -7.41, 42.78]])).toBe(3);
});
