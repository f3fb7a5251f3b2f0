import type { Hostel, Route, RoutePoint, Stage } from '@vieira/core';
import { round, sortBy } from 'es-toolkit';
import { readBuiltInFeatures, readRouteDefinition, type RouteDefinition } from './builtInContent';
import { readPackFeatures } from './contentPack';
import type { HostelListing } from './routeFeatures';

export interface CatalogInputs {
  builtInDirectory: string;
  /** Null builds from `builtInDirectory` alone. */
  packDirectory: string | null;
}

/** A hostel this far past a stage end belongs to that stage, whatever its locality. */
const STAGE_END_RADIUS_KM = 1;
/** A hostel this far past a stage end belongs to that stage if its locality is the end town. */
const END_TOWN_RADIUS_KM = 4;

function buildStages({ id, stages }: RouteDefinition): Stage[] {
  return stages.map(({ waypoints, ...stage }, index) => {
    const startKm = stages[index - 1]?.endKm ?? 0;
    const order = index + 1;
    const km = round(stage.endKm - startKm, 2);
    return { id: `${id}-${order}`, routeId: id, order, startKm, km, ...stage };
  });
}

/** Sources differ in hyphenation, as in "Castro-Urdiales" and "Castro Urdiales". */
function isSameTown(locality: string | null, townName: string): boolean {
  return locality?.replaceAll('-', ' ') === townName.replaceAll('-', ' ');
}

function buildHostel({ locality, isDonation, ...listing }: HostelListing, stages: Stage[]): Hostel {
  const stage = stages.find(({ endKm, endName }) => {
    const radiusKm = isSameTown(locality, endName) ? END_TOWN_RADIUS_KM : STAGE_END_RADIUS_KM;
    return listing.kmAlong <= endKm + radiusKm;
  });
  if (!stage) {
    throw new Error(
      `Invalid hostels.json: kmAlong ${listing.kmAlong} of "${listing.id}" is past the last stage`,
    );
  }
  return { ...listing, stageId: stage.id, villageName: locality, isDonation: isDonation ?? false };
}

function sortByKm<Point extends RoutePoint>(points: Point[]): Point[] {
  return sortBy(points, ['kmAlong']);
}

export function buildRoute(
  routeId: string,
  { builtInDirectory, packDirectory }: CatalogInputs,
): Route {
  const definition = readRouteDefinition(builtInDirectory, routeId);
  const features =
    packDirectory === null
      ? readBuiltInFeatures(builtInDirectory, definition)
      : readPackFeatures(packDirectory, definition);
  const stages = buildStages(definition);

  return {
    id: routeId,
    name: definition.name,
    startName: definition.startName,
    endName: definition.endName,
    totalKm: stages.at(-1)?.endKm ?? 0,
    stageCount: stages.length,
    hostelCount: features.hostels.length,
    productId: definition.productId,
    isCustom: false,
    lineAccuracy: features.lineAccuracy,
    guide: definition.guide,
    line: features.line,
    stages,
    villages: sortByKm(features.villages),
    hostels: sortByKm(features.hostels).map((listing) => buildHostel(listing, stages)),
    amenities: sortByKm(features.amenities),
  };
}
