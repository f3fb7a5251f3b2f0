import { decode } from '@mapbox/polyline';
import { measureDistanceM, type Coordinates, type RouteLine } from '../geometry';
import type { Route, Stage } from '../routes';
import type { CustomRoute } from './customRoute';

/** Expands a stored custom route to the shape of a catalog route. */
export function buildCustomRoute(customRoute: CustomRoute): Route {
  const { id, name, startName } = customRoute;
  const line: RouteLine = [];
  const stages: Stage[] = [];
  let kmAlong = 0;

  for (const [index, stage] of customRoute.stages.entries()) {
    const startKm = kmAlong;
    let previous: Coordinates | null = null;
    for (const [lat, lon] of decode(stage.line)) {
      if (previous) kmAlong += measureDistanceM(previous, [lon, lat]) / 1000;
      line.push([lon, lat, kmAlong, null]);
      previous = [lon, lat];
    }
    stages.push({
      id: `${id}-${index + 1}`,
      routeId: id,
      order: index + 1,
      startName: stages.at(-1)?.endName ?? startName,
      endName: stage.endName,
      startKm,
      endKm: kmAlong,
      km: kmAlong - startKm,
      ascentM: null,
      descentM: null,
      sparseNote: null,
    });
  }

  return {
    id,
    name: { en: name, es: name, it: name, de: name },
    startName,
    endName: stages.at(-1)?.endName ?? startName,
    totalKm: kmAlong,
    stageCount: stages.length,
    productId: null,
    isCustom: true,
    lineAccuracy: 'approximate',
    line,
    stages,
    villages: [],
    hostels: [],
    amenities: [],
  };
}
