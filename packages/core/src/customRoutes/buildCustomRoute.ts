import type { RouteLine } from '../geometry';
import type { Route, Stage, Village } from '../routes';
import type { CustomRoute } from './customRoute';
import { decodePath } from './encodedPath';
import { buildRouteLine, getPathPoint } from './pathPoints';

/** Expands a stored custom route to the shape of a catalog route. */
export function buildCustomRoute(customRoute: CustomRoute): Route {
  const { id, name, startName } = customRoute;
  const stageLines: RouteLine[] = [];
  const stages: Stage[] = [];
  const villages: Village[] = [];

  for (const [index, stage] of customRoute.stages.entries()) {
    const points = decodePath(stage);
    const end = getPathPoint(points, -1);
    const hasElevation = end.elevationM !== null;
    const km = end.distanceM / 1000;
    const startKm = stages.at(-1)?.endKm ?? 0;
    const endKm = startKm + km;

    stageLines.push(buildRouteLine(points, startKm));
    villages.push({ name: stage.endName, lon: end.lon, lat: end.lat, kmAlong: endKm });
    stages.push({
      id: `${id}-${index + 1}`,
      routeId: id,
      order: index + 1,
      startName: stages.at(-1)?.endName ?? startName,
      endName: stage.endName,
      startKm,
      endKm,
      km,
      ascentM: hasElevation ? Math.round(end.ascentM) : null,
      descentM: hasElevation ? Math.round(end.descentM) : null,
      sparseNote: null,
      warnings: [],
    });
  }

  return {
    id,
    name: { en: name, es: name, it: name, de: name },
    startName,
    endName: stages.at(-1)?.endName ?? startName,
    totalKm: stages.at(-1)?.endKm ?? 0,
    stageCount: stages.length,
    hostelCount: 0,
    productId: null,
    isCustom: true,
    lineAccuracy: 'approximate',
    guide: null,
    line: stageLines.flat(),
    stages,
    villages,
    hostels: [],
    amenities: [],
  };
}
