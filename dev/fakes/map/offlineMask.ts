import type { Bounds } from '@vieira/core';
import type { Feature, FeatureCollection } from 'geojson';

import { createCollection } from '../../../app/services/map/overlayFeatures';

/** The id of both the source and the layer that hide the basemap outside ready packs. */
export const OFFLINE_MASK_ID = 'offlineMask';

const WORLD_BOUNDS: Bounds = [-180, -85, 180, 85];

function hasArea([west, south, east, north]: Bounds): boolean {
  return west < east && south < north;
}

/** Returns up to 4 disjoint boxes that cover `box` except for `hole`. */
function subtractBounds(box: Bounds, hole: Bounds): Bounds[] {
  const [west, south, east, north] = box;
  const holeWest = Math.max(west, hole[0]);
  const holeSouth = Math.max(south, hole[1]);
  const holeEast = Math.min(east, hole[2]);
  const holeNorth = Math.min(north, hole[3]);
  if (!hasArea([holeWest, holeSouth, holeEast, holeNorth])) return [box];
  const remainders: Bounds[] = [
    [west, south, holeWest, north],
    [holeEast, south, east, north],
    [holeWest, south, holeEast, holeSouth],
    [holeWest, holeNorth, holeEast, north],
  ];
  return remainders.filter(hasArea);
}

function createBoxFeature(bbox: Bounds): Feature {
  const [west, south, east, north] = bbox;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: 'Feature',
    bbox,
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: {},
  };
}

/** Covers the world except `readyBounds`. Packs overlap, so they cannot be holes of one polygon. */
export function buildOfflineMask(readyBounds: readonly Bounds[]): FeatureCollection {
  let boxes = [WORLD_BOUNDS];
  for (const hole of readyBounds) boxes = boxes.flatMap((box) => subtractBounds(box, hole));
  return createCollection(boxes.map(createBoxFeature));
}
