import type { Bounds, Coordinates } from '@vieira/core';
import type { FeatureCollection, Point } from 'geojson';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LABEL_FONTS, VILLAGE_MIN_ZOOM, type BasemapManifest } from './basemapManifest';
import { createSea, getOuterRings, readJson, readTowns, readWorldGeometry } from './worldData';

type BasemapContents = Omit<BasemapManifest, 'inputHash'>;
type PackVillages = FeatureCollection<Point, { name: string; kind: 'village' | 'hamlet' }>;

const OUTPUT_DIRECTORY = path.join(__dirname, '../preview/public/basemap');
const PIN_DIRECTORY = path.join(__dirname, '../../app/assets/pins');
const MANIFEST_NAME = 'manifest.json';
const FONT_FILES = {
  [LABEL_FONTS.basemap]:
    require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  [LABEL_FONTS.overlay]: require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
};
/** The extent of the content pack, widened over the open Atlantic. */
const PACK_SEA_BOUNDS: Bounds = [-24, 35.999, 5.001, 49.801];
const HAMLET_MIN_ZOOM = 11;

async function writeOutput(name: string, contents: string | Buffer): Promise<void> {
  const file = path.join(OUTPUT_DIRECTORY, name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, contents);
}

/** Unlike fs.cp, this does not copy the permissions of a read-only content pack. */
async function copyToOutput(sourceFile: string, name: string): Promise<void> {
  await writeOutput(name, await readFile(sourceFile));
}

async function hashInputs(directories: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const directory of directories) {
    for (const name of await readdir(directory)) {
      const file = path.join(directory, name);
      hash.update(`${file}:${(await stat(file)).mtimeMs}\n`);
    }
  }
  return hash.digest('hex');
}

async function readBuiltInputHash(): Promise<string | null> {
  const file = path.join(OUTPUT_DIRECTORY, MANIFEST_NAME);
  return existsSync(file) ? (await readJson<BasemapManifest>(file)).inputHash : null;
}

async function writeBuiltInFiles(): Promise<BasemapContents> {
  for (const [family, file] of Object.entries(FONT_FILES)) {
    await copyToOutput(file, `${family}.ttf`);
  }
  for (const name of await readdir(PIN_DIRECTORY)) {
    await copyToOutput(path.join(PIN_DIRECTORY, name), `pins/${name}`);
  }
  const { sea, borders } = await readWorldGeometry();
  await writeOutput('sea.geojson', JSON.stringify(sea));
  await writeOutput('borders.geojson', JSON.stringify(borders));
  return { sourceIds: ['sea', 'borders'], reliefTileIds: [], settlements: await readTowns() };
}

async function addPackFiles(
  packDirectory: string,
  builtIn: BasemapContents,
): Promise<BasemapContents> {
  const getPackFile = (name: string) => path.join(packDirectory, name);
  const reliefTileIds = (await readdir(getPackFile('relief'), { recursive: true }))
    .filter((name) => name.endsWith('.webp'))
    .map((name) => name.replace('.webp', '').replaceAll(path.sep, '/'));
  const copiedNames = [
    ...['borders', 'lakes', 'rivers', 'roads'].map((sourceId) => `${sourceId}.geojson`),
    ...reliefTileIds.map((tileId) => `relief/${tileId}.webp`),
  ];
  for (const name of copiedNames) await copyToOutput(getPackFile(name), name);

  const land = await readJson<FeatureCollection>(getPackFile('land.geojson'));
  const detailedSea = createSea(PACK_SEA_BOUNDS, getOuterRings(land));
  await writeOutput('detailedSea.geojson', JSON.stringify(detailedSea));

  const { features } = await readJson<PackVillages>(getPackFile('villages.geojson'));
  const villages = features.map(({ geometry, properties }) => ({
    name: properties.name,
    coordinates: geometry.coordinates as Coordinates,
    minZoom: properties.kind === 'village' ? VILLAGE_MIN_ZOOM : HAMLET_MIN_ZOOM,
  }));
  return {
    sourceIds: [...builtIn.sourceIds, 'detailedSea', 'lakes', 'rivers', 'roads'],
    reliefTileIds,
    settlements: [...builtIn.settlements, ...villages],
  };
}

/** Writes the files that the preview's map loads, unless they are up to date. */
export async function buildBasemap(contentDirectory: string | null): Promise<void> {
  const packDirectory =
    contentDirectory === null ? null : path.resolve(contentDirectory, 'basemap');
  const hasPack = packDirectory !== null && existsSync(packDirectory);
  const inputHash = await hashInputs([
    __dirname,
    PIN_DIRECTORY,
    ...(hasPack ? [packDirectory] : []),
  ]);
  if (inputHash === (await readBuiltInputHash())) return;

  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const builtIn = await writeBuiltInFiles();
  const contents = hasPack ? await addPackFiles(packDirectory, builtIn) : builtIn;
  // Written last, so that an interrupted build does not count as up to date.
  await writeOutput(MANIFEST_NAME, JSON.stringify({ inputHash, ...contents }));
}
