import { measureDistanceM, type Catalog } from '@vieira/core';
import { deburr, groupBy, sortBy, uniqWith } from 'es-toolkit';
import type { FeatureCollection } from 'geojson';

import { createCollection, createPoint } from '../../../app/services/map/overlayFeatures';
import { VILLAGE_MIN_ZOOM, type Settlement } from '../../basemap/basemapManifest';

const DUPLICATE_RADIUS_M = 5000;

function listCatalogVillages(catalog: Catalog): Settlement[] {
  return catalog
    .listRoutes()
    .flatMap(({ id }) => catalog.getRoute(id)?.villages ?? [])
    .map(({ name, lon, lat }) => ({ name, coordinates: [lon, lat], minZoom: VILLAGE_MIN_ZOOM }));
}

function isNearby(left: Settlement, right: Settlement): boolean {
  return measureDistanceM(left.coordinates, right.coordinates) < DUPLICATE_RADIUS_M;
}

/** Merges `settlements` with the catalog's villages. Of duplicates, the lowest `minZoom` is kept. */
export function buildSettlementFeatures(
  settlements: Settlement[],
  catalog: Catalog,
): FeatureCollection {
  const candidates = sortBy([...settlements, ...listCatalogVillages(catalog)], ['minZoom']);
  const groupsByName = groupBy(candidates, ({ name }) => deburr(name));
  return createCollection(
    Object.values(groupsByName)
      .flatMap((group) => uniqWith(group, isNearby))
      .map(({ name, coordinates, minZoom }) => createPoint(coordinates, { name, minZoom })),
  );
}
