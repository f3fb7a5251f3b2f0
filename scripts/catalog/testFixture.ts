import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const TEXT = { en: 'Way', es: 'Camino', it: 'Cammino', de: 'Weg' };
const DEGREES_PER_KM = 1 / 111.195;

/** The fixture's line runs north along the prime meridian. */
function getPosition(packKm: number) {
  return { lon: 0, lat: packKm * DEGREES_PER_KM, kmAlong: packKm };
}

export function createListing(id: string, packKm: number, fields: object = {}) {
  return { id, name: id, ...getPosition(packKm), ...fields };
}

export function createPackLine(kmValues: number[]) {
  const coordinates = kmValues.map((packKm) => [0, getPosition(packKm).lat, 100]);
  return { type: 'Feature', geometry: { type: 'LineString', coordinates } };
}

export function createStage(startName: string, endName: string, endKm: number) {
  const waypoints = [[0, getPosition(endKm).lat, endKm, 100, endName, ['water']]];
  return { startName, endName, endKm, ascentM: 120, descentM: 80, waypoints };
}

/** Two stages of 10 km. The pack's line is 22 km long, with a ferry from km 12 to km 14. */
const DEFAULT_FILES = {
  'content/test/route.json': {
    name: TEXT,
    startName: 'Alba',
    endName: 'Cabo',
    packGaps: [{ name: 'Ferry', startKm: 12, endKm: 14 }],
    guide: {
      character: TEXT,
      difficulty: { level: 'easy', text: TEXT },
      season: TEXT,
      gettingThere: TEXT,
    },
  },
  'content/test/stages.json': [
    {
      ...createStage('Alba', 'Burgo', 10),
      waypoints: [
        [0, 0, 0, 100, 'Alba'],
        [0, 0.045, 5, 220],
        [0, 0.09, 10, 140, 'Burgo'],
      ],
    },
    createStage('Burgo', 'Cabo', 20),
  ],
  'content/test/hostels.json': [createListing('built-in', 10)],
  'pack/routes/test/line.geojson': createPackLine([0, 5, 11, 13, 15, 22]),
  'pack/routes/test/localities.json': [{ name: 'Cabo', ...getPosition(22) }],
  'pack/routes/test/hostels.json': [createListing('late', 22), createListing('early', 3)],
  'pack/routes/test/services.json': [
    { type: 'water', name: null, ...getPosition(1) },
    { type: 'atm', name: 'Banco', ...getPosition(2) },
    { type: 'food', name: 'Bar', ...getPosition(15) },
  ],
};

export type FixtureFiles = Partial<Record<keyof typeof DEFAULT_FILES, unknown>>;

/** Writes both inputs of the route `test` under `directory`. `overrides` replace whole files. */
export function writeFixture(directory: string, overrides: FixtureFiles = {}) {
  for (const [relativePath, value] of Object.entries({ ...DEFAULT_FILES, ...overrides })) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, JSON.stringify(value));
  }
  return {
    builtInDirectory: path.join(directory, 'content'),
    packDirectory: path.join(directory, 'pack'),
  };
}
