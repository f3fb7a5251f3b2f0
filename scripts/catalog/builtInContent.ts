import path from 'node:path';
import {
  DIFFICULTY_LEVELS,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  STAGE_WARNING_KINDS,
} from '@vieira/core';
import * as z from 'zod';
import { readJsonFile } from './readJsonFile';
import { hostelListingsSchema, kmSchema, textSchema, type RouteFeatures } from './routeFeatures';

const localizedTextSchema = z.record(languageSchema, textSchema);

/** `[lon, lat, kmAlong, elevationM, villageName?, amenityTypes?]` */
const waypointSchema = z.tuple([
  longitudeSchema,
  latitudeSchema,
  kmSchema,
  z.int(),
  textSchema.optional(),
  z.array(z.enum(['water', 'food'])).optional(),
]);

/** A stage starts at the end of the previous stage and does not repeat that waypoint. */
const stageSchema = z.strictObject({
  startName: textSchema,
  endName: textSchema,
  endKm: kmSchema,
  ascentM: z.int().nonnegative(),
  descentM: z.int().nonnegative(),
  sparseNote: localizedTextSchema.nullable().default(null),
  warnings: z
    .array(z.strictObject({ kind: z.enum(STAGE_WARNING_KINDS), text: localizedTextSchema }))
    .default([]),
  waypoints: z.array(waypointSchema).min(1),
});

const stagesSchema = z
  .array(stageSchema)
  .min(1)
  .superRefine((stages, context) => {
    let previousKm = 0;
    for (const [stageIndex, { waypoints, endKm }] of stages.entries()) {
      for (const [index, [, , kmAlong]] of waypoints.entries()) {
        if (kmAlong < previousKm) {
          const message = `Expected kmAlong of at least ${previousKm}`;
          context.addIssue({ code: 'custom', path: [stageIndex, 'waypoints', index], message });
        }
        previousKm = kmAlong;
      }
      if (endKm !== previousKm) {
        const message = `Expected ${previousKm}, the kmAlong of the last waypoint`;
        context.addIssue({ code: 'custom', path: [stageIndex, 'endKm'], message });
      }
    }
  });

/** A section of the pack's line that is not walked, in kilometres along that line. */
const packGapSchema = z.strictObject({ name: textSchema, startKm: kmSchema, endKm: kmSchema });
export type PackGap = z.infer<typeof packGapSchema>;

const routeSchema = z.strictObject({
  name: localizedTextSchema,
  startName: textSchema,
  endName: textSchema,
  productId: textSchema.nullable().default(null),
  packGaps: z.array(packGapSchema).default([]),
  guide: z.strictObject({
    character: localizedTextSchema,
    difficulty: z.strictObject({ level: z.enum(DIFFICULTY_LEVELS), text: localizedTextSchema }),
    season: localizedTextSchema,
    gettingThere: localizedTextSchema,
    sparseNote: localizedTextSchema.nullable().default(null),
  }),
});

/** The names, guide and stages of a route, which are the same with and without the pack. */
export interface RouteDefinition extends z.infer<typeof routeSchema> {
  id: string;
  stages: z.infer<typeof stagesSchema>;
}

export function readRouteDefinition(builtInDirectory: string, routeId: string): RouteDefinition {
  return {
    id: routeId,
    ...readJsonFile(path.join(builtInDirectory, routeId, 'route.json'), routeSchema),
    stages: readJsonFile(path.join(builtInDirectory, routeId, 'stages.json'), stagesSchema),
  };
}

export function readBuiltInFeatures(
  builtInDirectory: string,
  { id, stages }: RouteDefinition,
): RouteFeatures {
  const waypoints = stages.flatMap((stage) => stage.waypoints);
  return {
    lineAccuracy: 'approximate',
    line: waypoints.map(([lon, lat, kmAlong, elevationM]) => [lon, lat, kmAlong, elevationM]),
    villages: waypoints.flatMap(([lon, lat, kmAlong, , name]) =>
      name === undefined ? [] : [{ name, lon, lat, kmAlong }],
    ),
    amenities: waypoints.flatMap(([lon, lat, kmAlong, , , amenityTypes = []]) =>
      amenityTypes.map((type) => ({ type, name: null, lon, lat, kmAlong })),
    ),
    hostels: readJsonFile(path.join(builtInDirectory, id, 'hostels.json'), hostelListingsSchema),
  };
}

export function readAttributions(builtInDirectory: string): string[] {
  return readJsonFile(path.join(builtInDirectory, 'attributions.json'), z.array(textSchema).min(1));
}
