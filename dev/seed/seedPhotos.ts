import {
  findStampPlace,
  getMediaFileId,
  getPointAtKm,
  MEDIA_LIMITS,
  type MediaCollection,
  type MediaVariant,
  type Photo,
  type StageLog,
  type Stamp,
} from '@vieira/core';
import { range } from 'es-toolkit';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import * as z from 'zod';
import { findContentDirectory } from '../../scripts/catalog/contentDirectory';
import { getFunctionsUrl } from '../addresses';
import type { DemoWalk } from './buildDemoWalk';
import { drawLandscape } from './drawLandscape';
import { drawStamp } from './drawStamp';
import { seedRecords, type AdminClients } from './seedRecords';

const creditsSchema = z.array(z.object({ file: z.string(), license: z.string() }));

/** Lists the content pack's sample photos that need no credit line, which a journal lacks. */
function listSamplePhotoPaths(): string[] {
  const contentDirectory = findContentDirectory();
  const creditsPath = contentDirectory && path.join(contentDirectory, 'photos/credits.json');
  if (!creditsPath || !existsSync(creditsPath)) return [];
  return creditsSchema
    .parse(JSON.parse(readFileSync(creditsPath, 'utf8')))
    .filter(({ license }) => license === 'Unsplash License')
    .map(({ file }) => path.join(path.dirname(creditsPath), file));
}

/** Stores `source`, a file path or an encoded image, as the media of a new record id. */
async function seedMediaFiles(
  { firestore }: AdminClients,
  collection: MediaCollection,
  ownerId: string,
  source: string | Buffer,
) {
  const recordId = crypto.randomUUID();
  async function seedVariant(variant: MediaVariant) {
    const { maxSidePx } = MEDIA_LIMITS[variant];
    const { data: bytes, info } = await sharp(source)
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 78 })
      .toBuffer({ resolveWithObject: true });
    const file = { ownerId, collection, recordId, variant, bytes };
    const fileId = getMediaFileId(file);
    await firestore.collection('mediaFiles').doc(fileId).set(file);
    return { url: `${getFunctionsUrl()}/media/${fileId}`, width: info.width, height: info.height };
  }
  await seedVariant('thumbnail');
  return { id: recordId, ...(await seedVariant('image')) };
}

/** Returns the position and time at each of `fractions` of every stage log. */
function sampleStageLogs(stageLogs: readonly StageLog[], fractions: readonly number[]) {
  return stageLogs.flatMap(({ date, endKm, km, startedAt, durationMs }) =>
    fractions.map((fraction) => ({
      date,
      kmAlong: endKm - km * (1 - fraction),
      timestamp: startedAt + Math.round(durationMs * fraction),
    })),
  );
}

/** Adds uploaded photos along each logged stage. Returns them oldest first. */
export async function seedPhotos(
  clients: AdminClients,
  { route, walk, stageLogs }: DemoWalk,
  { photosPerDay = 3 } = {},
): Promise<Photo[]> {
  const { id: walkId, ownerId } = walk;
  const samplePaths = listSamplePhotoPaths();
  const fractions = range(photosPerDay).map((index) => (index + 1) / (photosPerDay + 1));
  const photos = await Promise.all(
    sampleStageLogs(stageLogs, fractions).map(async ({ date, kmAlong, timestamp }, index) => {
      const source = samplePaths[index % samplePaths.length] ?? Buffer.from(drawLandscape(index));
      const media = await seedMediaFiles(clients, 'photos', ownerId, source);
      const [lon, lat] = getPointAtKm(route.line, kmAlong);
      const times = { takenAt: timestamp, updatedAt: timestamp };
      return { ...media, ...times, ownerId, walkId, lon, lat, date };
    }),
  );
  await seedRecords(clients, 'photos', photos);
  return photos;
}

/** Adds uploaded stamps from the middle and the end of each logged stage. */
export async function seedStamps(
  clients: AdminClients,
  { route, walk, stageLogs }: DemoWalk,
): Promise<Stamp[]> {
  const { id: walkId, ownerId } = walk;
  const stamps = await Promise.all(
    sampleStageLogs(stageLogs, [0.5, 1]).map(async ({ date, kmAlong, timestamp }, index) => {
      const place = findStampPlace(route, kmAlong) ?? walk.startName;
      const source = Buffer.from(drawStamp(place, index));
      const { id, url } = await seedMediaFiles(clients, 'stamps', ownerId, source);
      const times = { createdAt: timestamp, updatedAt: timestamp };
      return { ...times, id, ownerId, walkId, photoUrl: url, place, date };
    }),
  );
  await seedRecords(clients, 'stamps', stamps);
  return stamps;
}
