import path from 'node:path';
import {
  getCoordinates,
  getLinePoint,
  latitudeSchema,
  longitudeSchema,
  measureDistanceM,
  type RouteLine,
  type RoutePoint,
} from '@vieira/core';
import * as z from 'zod';
import type { RouteDefinition } from './builtInContent';
import { collapseGaps, convertToWalkedKm } from './packGaps';
import { readJsonFile } from './readJsonFile';
import {
  hostelListingsSchema,
  routePointSchema,
  textSchema,
  type RouteFeatures,
} from './routeFeatures';

/** Stage ends are stated to 10 m, so a larger difference means that the line has changed. */
const LENGTH_TOLERANCE_KM = 0.02;

const lineSchema = z.object({
  geometry: z.object({
    type: z.literal('LineString'),
    coordinates: z.array(z.tuple([longitudeSchema, latitudeSchema, z.number()])).min(2),
  }),
});
const localitiesSchema = z.array(routePointSchema.extend({ name: textSchema }));
const servicesSchema = z.array(
  routePointSchema.extend({ type: textSchema, name: textSchema.nullable() }),
);

function measureLine(coordinates: readonly [number, number, number][]): RouteLine {
  const line: RouteLine = [];
  let kmAlong = 0;
  for (const [lon, lat, elevationM] of coordinates) {
    const previousPoint = line.at(-1);
    if (previousPoint)
      kmAlong += measureDistanceM(getCoordinates(previousPoint), [lon, lat]) / 1000;
    line.push([lon, lat, kmAlong, elevationM]);
  }
  return line;
}

function readLine(filePath: string, { id, packGaps, stages }: RouteDefinition): RouteLine {
  const { coordinates } = readJsonFile(filePath, lineSchema).geometry;
  const line = collapseGaps(measureLine(coordinates), packGaps);

  const [, , lineKm] = getLinePoint(line, line.length - 1);
  const expectedKm = stages.at(-1)?.endKm ?? 0;
  if (Math.abs(lineKm - expectedKm) > LENGTH_TOLERANCE_KM) {
    throw new Error(
      `Invalid ${filePath}: geometry.coordinates measures ${lineKm} km, but the last endKm in content/${id}/stages.json is ${expectedKm}`,
    );
  }
  return line;
}

export function readPackFeatures(
  packDirectory: string,
  definition: RouteDefinition,
): RouteFeatures {
  const routeDirectory = path.join(packDirectory, 'routes', definition.id);
  const line = readLine(path.join(routeDirectory, 'line.geojson'), definition);
  const villages = readJsonFile(path.join(routeDirectory, 'localities.json'), localitiesSchema);
  const hostels = readJsonFile(path.join(routeDirectory, 'hostels.json'), hostelListingsSchema);
  const services = readJsonFile(path.join(routeDirectory, 'services.json'), servicesSchema);

  function convertPoint<Point extends RoutePoint>(point: Point): Point {
    return { ...point, kmAlong: convertToWalkedKm(point.kmAlong, definition.packGaps) };
  }

  return {
    lineAccuracy: 'surveyed',
    line,
    villages: villages.map(convertPoint),
    hostels: hostels.map(convertPoint),
    amenities: services
      .map(convertPoint)
      .flatMap(({ type, ...service }) =>
        type === 'water' || type === 'food' ? [{ type, ...service }] : [],
      ),
  };
}
