import { measureDistanceM, type Coordinates } from '@vieira/core';
import { minBy } from 'es-toolkit';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';
import * as z from 'zod';

import type { MapLine, MapMarker, MapPin } from './MapView';
import { RANKED_PIN_KINDS } from './pinStyles';

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function createPoint(coordinates: Coordinates, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

/** Omits lines of fewer than 2 points, which are invalid GeoJSON. */
export function buildLineFeatures(lines: readonly MapLine[] = []): FeatureCollection {
  return createCollection(
    lines
      .filter(({ coordinates }) => coordinates.length >= 2)
      .map(({ id, style, coordinates }) => ({
        type: 'Feature',
        geometry: { type: 'LineString', coordinates },
        properties: { lineId: id, isWalked: style === 'walked' },
      })),
  );
}

/** Own places rank first. The rank modulo the number of kinds is the index of the pin's kind. */
function getClusterRank({ kind, isOwnPlace }: MapPin): number {
  return RANKED_PIN_KINDS.indexOf(kind) + (isOwnPlace ? 0 : RANKED_PIN_KINDS.length);
}

export function buildPinFeatures(pins: readonly MapPin[] = []): FeatureCollection {
  return createCollection(
    pins.map((pin) =>
      createPoint(pin.coordinates, { pinId: pin.id, kind: pin.kind, rank: getClusterRank(pin) }),
    ),
  );
}

export function buildMarkerFeatures(markers: readonly MapMarker[] = []): FeatureCollection {
  return createCollection(
    markers.map(({ id, coordinates, label = '', isHighlighted = false }, index) => {
      const isEndpoint = index === 0 || index === markers.length - 1;
      const isProminent = isHighlighted || isEndpoint;
      return createPoint(coordinates, { markerId: id, label, isHighlighted, isProminent });
    }),
  );
}

export function buildPositionFeatures(position?: Coordinates | null): FeatureCollection {
  return createCollection(position ? [createPoint(position, {})] : []);
}

export const pointFeatureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z.union([
    z.object({ pinId: z.string(), kind: z.string() }),
    z.object({ markerId: z.string() }),
    z.object({ cluster_id: z.number(), point_count: z.number() }),
  ]),
});

/** Returns the pin, marker or cluster among `features` that is nearest to `pressCoordinates`. */
export function findPressTarget(features: readonly Feature[], pressCoordinates: Coordinates) {
  const targets = features.flatMap((feature) => {
    const { data } = pointFeatureSchema.safeParse(feature);
    return data ? [{ ...data.properties, coordinates: data.geometry.coordinates, feature }] : [];
  });
  return minBy(targets, ({ coordinates }) => measureDistanceM(coordinates, pressCoordinates));
}
