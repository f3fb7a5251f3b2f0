import { photoSchema, placeSchema, stageLogSchema } from '@vieira/core';
import type { Firestore, Query } from 'firebase-admin/firestore';
import type * as z from 'zod';
import { parseRecord } from '../common/documents';

const MAX_PLACE_COUNT = 40;
const PREVIEW_PHOTO_COUNT = 4;
export const GALLERY_PAGE_SIZE = 48;

// These schemas list everything that followers may see. No other field is read from Firestore.
const sharedStageSchema = stageLogSchema.pick({
  id: true,
  date: true,
  endedAt: true,
  durationMs: true,
  startName: true,
  endName: true,
  endKm: true,
  km: true,
  ascentM: true,
  overnightPlace: true,
});
const sharedPlaceSchema = placeSchema.pick({
  name: true,
  type: true,
  lon: true,
  lat: true,
  date: true,
});
const sharedPhotoSchema = photoSchema.pick({ id: true, date: true });

export type SharedStage = z.infer<typeof sharedStageSchema>;
export type SharedPlace = z.infer<typeof sharedPlaceSchema>;
export type SharedPhoto = z.infer<typeof sharedPhotoSchema>;

async function fetchFields<Item>(query: Query, schema: z.ZodType<Item> & { shape: object }) {
  const { docs } = await query.select('deleted', ...Object.keys(schema.shape)).get();
  return docs.flatMap((snapshot) => parseRecord(snapshot, schema) ?? []);
}

function queryWalkRecords(firestore: Firestore, collection: string, walkId: string): Query {
  return firestore.collection(collection).where('walkId', '==', walkId);
}

/** Newest day first, and in the order taken within a day. */
function queryUploadedPhotos(firestore: Firestore, walkId: string): Query {
  return queryWalkRecords(firestore, 'photos', walkId)
    .where('url', '!=', null)
    .orderBy('date', 'desc')
    .orderBy('takenAt')
    .orderBy('url');
}

function startBeforeDate(query: Query, date: string | undefined): Query {
  return date === undefined ? query : query.startAfter(date);
}

export function fetchStages(firestore: Firestore, walkId: string): Promise<SharedStage[]> {
  return fetchFields(queryWalkRecords(firestore, 'stageLogs', walkId), sharedStageSchema);
}

export function fetchLatestPlaces(
  firestore: Firestore,
  walkId: string,
  beforeDate: string | undefined,
): Promise<SharedPlace[]> {
  const query = queryWalkRecords(firestore, 'places', walkId).orderBy('date', 'desc');
  return fetchFields(startBeforeDate(query, beforeDate).limit(MAX_PLACE_COUNT), sharedPlaceSchema);
}

/** Returns the first photos of each of the latest `dayCount` days with photos, one query a day. */
export async function fetchPreviewPhotos(
  firestore: Firestore,
  walkId: string,
  beforeDate: string | undefined,
  dayCount: number,
): Promise<SharedPhoto[]> {
  const query = queryUploadedPhotos(firestore, walkId).limit(PREVIEW_PHOTO_COUNT);
  const previews: SharedPhoto[] = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const cursorDate = previews.at(-1)?.date ?? beforeDate;
    const photos = await fetchFields(startBeforeDate(query, cursorDate), sharedPhotoSchema);
    if (photos.length === 0) break;
    previews.push(...photos.filter(({ date }) => date === photos[0]?.date));
  }
  return previews;
}

/** Counts the photos of the day that `previews` belong to. */
export async function countDayPhotos(
  firestore: Firestore,
  walkId: string,
  previews: SharedPhoto[],
): Promise<number> {
  const date = previews[PREVIEW_PHOTO_COUNT - 1]?.date;
  if (date === undefined) return previews.length;
  const query = queryUploadedPhotos(firestore, walkId).startAt(date).endAt(date);
  return (await query.count().get()).data().count;
}

/** Returns one page of a day's photos, from photo `firstId` or, if that is gone, from the start. */
export async function fetchGalleryPage(
  firestore: Firestore,
  walkId: string,
  date: string,
  firstId: string | undefined,
): Promise<{ photos: SharedPhoto[]; nextId: string | undefined }> {
  const first = firstId ? await firestore.collection('photos').doc(firstId).get() : null;
  const isCursorValid = first?.get('walkId') === walkId && first.get('date') === date;
  const query = queryUploadedPhotos(firestore, walkId)
    .startAt(isCursorValid ? first : date)
    .endAt(date);
  const photos = await fetchFields(query.limit(GALLERY_PAGE_SIZE + 1), sharedPhotoSchema);
  return { photos: photos.slice(0, GALLERY_PAGE_SIZE), nextId: photos[GALLERY_PAGE_SIZE]?.id };
}
