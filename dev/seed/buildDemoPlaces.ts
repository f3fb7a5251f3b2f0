import { getPointAtKm, type Place, type PlaceDetails } from '@vieira/core';
import type { DemoWalk } from './buildDemoWalk';

interface DemoPlace extends PlaceDetails {
  dayIndex: number;
  /** Position within the day's stage, from 0 to 1. */
  stageFraction: number;
}

const DEMO_PLACES: DemoPlace[] = [
  {
    dayIndex: 0,
    stageFraction: 0.4,
    type: 'water',
    name: 'Fountain by the oak',
    note: 'Ice cold. Filled both bottles.',
  },
  {
    dayIndex: 0,
    stageFraction: 0.7,
    type: 'food',
    name: 'Second breakfast',
    note: 'The best tortilla so far, and they stamp your credencial.',
  },
  {
    dayIndex: 1,
    stageFraction: 0.3,
    type: 'shelter',
    name: 'Chapel porch',
    note: 'Sat out a shower here with Giulia.',
  },
  { dayIndex: 1, stageFraction: 0.8, type: 'other', name: 'View back over the valley', note: '' },
];

/** Builds two places on each of the first two logged stages of the walk. */
export function buildDemoPlaces({ route, walk, stageLogs }: DemoWalk): Place[] {
  return DEMO_PLACES.flatMap(({ dayIndex, stageFraction, ...details }) => {
    const stageLog = stageLogs[dayIndex];
    const stage = route.stages.find(({ id }) => id === stageLog?.stageId);
    if (!stageLog || !stage) return [];
    const [lon, lat] = getPointAtKm(route.line, stage.startKm + stage.km * stageFraction);
    const createdAt = stageLog.startedAt + Math.round(stageLog.durationMs * stageFraction);
    return {
      ...details,
      id: crypto.randomUUID(),
      ownerId: walk.ownerId,
      walkId: walk.id,
      lon,
      lat,
      date: stageLog.date,
      createdAt,
      updatedAt: createdAt,
    };
  });
}
