import { compact, sortBy } from 'es-toolkit';
import { matchesQuery } from '../common/text';
import type { CatalogRouteId, Route } from '../routes';

/** A named position at which a walk or a day starts or ends. */
export interface WalkEndpoint {
  name: string;
  kmAlong: number;
}

export interface WalkSection {
  start: WalkEndpoint;
  end: WalkEndpoint;
}

/** A village this close to a stage boundary is the boundary's own town. */
const SAME_TOWN_KM = 0.5;

const POPULAR_START_NAMES: Partial<Record<string, string[]>> = {
  frances: ['Sarria', 'O Cebreiro', 'León', 'Burgos'],
  portugues: ['Tui', 'Ponte de Lima'],
  norte: ['Vilalba', 'Ribadeo', 'Gijón', 'Santander', 'Bilbao'],
  primitivo: ['Lugo'],
  plata: ['Ourense', 'Zamora', 'Salamanca', 'Mérida'],
  aragones: ['Jaca'],
  este: ['Ávila', 'Toledo'],
  'le-puy': ['Conques', 'Figeac', 'Cahors', 'Moissac'],
} satisfies Partial<Record<CatalogRouteId, string[]>>;

/** Lists the stage boundaries and the villages between them, in walking order. */
export function listWalkEndpoints({ stages, villages }: Route): WalkEndpoint[] {
  const boundaries = [
    ...stages.slice(0, 1).map((stage) => ({ name: stage.startName, kmAlong: stage.startKm })),
    ...stages.map((stage) => ({ name: stage.endName, kmAlong: stage.endKm })),
  ];
  const otherVillages = villages.filter((village) =>
    boundaries.every((boundary) => Math.abs(boundary.kmAlong - village.kmAlong) > SAME_TOWN_KM),
  );
  return sortBy([...boundaries, ...otherVillages], ['kmAlong']);
}

/** Lists the route's own start, then the towns where many pilgrims join it. */
export function listPopularStarts(route: Route): WalkEndpoint[] {
  const endpoints = listWalkEndpoints(route);
  const laterStarts = (POPULAR_START_NAMES[route.id] ?? []).map((name) =>
    endpoints.find((endpoint) => endpoint.name === name),
  );
  return compact([endpoints[0], ...laterStarts]);
}

export function searchWalkEndpoints<Endpoint extends WalkEndpoint>(
  endpoints: readonly Endpoint[],
  query: string,
): Endpoint[] {
  return endpoints.filter(({ name }) => matchesQuery(name, query));
}

/** Returns the section from the start of `stageId`, or of the route, to the route's end. */
export function getDefaultSection(route: Route, stageId?: string): WalkSection {
  const firstStage = route.stages.find(({ id }) => id === stageId) ?? route.stages[0];
  const lastStage = route.stages.at(-1);
  if (!firstStage || !lastStage) throw new RangeError(`Route "${route.id}" has no stages`);
  return {
    start: { name: firstStage.startName, kmAlong: firstStage.startKm },
    end: { name: lastStage.endName, kmAlong: lastStage.endKm },
  };
}

/** Splits a section at the guide's stage ends. */
export function splitSectionIntoStages(route: Route, { start, end }: WalkSection): WalkSection[] {
  const stageEnds = route.stages
    .filter(({ endKm }) => endKm > start.kmAlong && endKm < end.kmAlong)
    .map((stage) => ({ name: stage.endName, kmAlong: stage.endKm }));
  return [...stageEnds, end].map((stageEnd, index) => ({
    start: stageEnds[index - 1] ?? start,
    end: stageEnd,
  }));
}
