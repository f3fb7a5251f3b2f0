import { compact, maxBy, sortBy } from 'es-toolkit';
import { foldText } from '../common';
import type { CatalogRouteId, Route } from '../routes';
import type { StageLog } from './stageLog';
import type { Walk } from './walk';

/** A named position at which a walk or a day starts or ends. */
export interface WalkEndpoint {
  name: string;
  kmAlong: number;
}

export interface WalkSection {
  start: WalkEndpoint;
  end: WalkEndpoint;
}

const COMPOSTELA_TOWN = 'Santiago de Compostela';
const MIN_COMPOSTELA_KM = 100;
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
  const words = foldText(query).split(/[\s'’-]+/);
  return endpoints.filter(({ name }) => words.every((word) => foldText(name).includes(word)));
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
export function splitIntoStages(route: Route, { start, end }: WalkSection): WalkSection[] {
  const stageEnds = route.stages
    .filter(({ endKm }) => endKm > start.kmAlong && endKm < end.kmAlong)
    .map((stage) => ({ name: stage.endName, kmAlong: stage.endKm }));
  return [...stageEnds, end].map((stageEnd, index) => ({
    start: stageEnds[index - 1] ?? start,
    end: stageEnd,
  }));
}

/** Returns whether a section earns the pilgrim's certificate, or null if it ends elsewhere. */
export function getCompostelaEligibility(section: WalkSection): 'eligible' | 'tooShort' | null {
  const { start, end } = section;
  if (end.name !== COMPOSTELA_TOWN) return null;
  return end.kmAlong - start.kmAlong >= MIN_COMPOSTELA_KM ? 'eligible' : 'tooShort';
}

export function findLatestStageLog(
  stageLogs: readonly StageLog[],
  walkId: string,
): StageLog | null {
  const walkLogs = stageLogs.filter((stageLog) => stageLog.walkId === walkId);
  return maxBy(walkLogs, (stageLog) => stageLog.endedAt) ?? null;
}

/** Returns where the previous day ended, or the start of the walk. */
export function findNextStageStart(walk: Walk, stageLogs: readonly StageLog[]): WalkEndpoint {
  const latestLog = findLatestStageLog(stageLogs, walk.id);
  return latestLog
    ? { name: latestLog.endName, kmAlong: latestLog.endKm }
    : { name: walk.startName, kmAlong: walk.startKm };
}
