import {
  bulletinPostSchema,
  journalEntrySchema,
  photoSchema,
  placeSchema,
  stageLogSchema,
  stampSchema,
  walkSchema,
} from '@vieira/core';
import { sortBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type * as z from 'zod';
import type { Session } from '../../app/controllers/session/Session';
import { parseRecord } from '../../functions/src/common/documents';
import { parseMessage } from '../../functions/src/connections/conversationState';
import type { Item, ItemKind } from './createItemModel';

const sortById = <Value extends { id: string }>(values: Value[]) => sortBy(values, ['id']);

export function getPhoneRecords({ records }: Session) {
  return {
    walks: sortById(records.walks.listRecords()),
    stageLogs: sortById(records.stageLogs.listRecords()),
    journalEntries: sortById(records.journalEntries.listRecords()),
    photos: sortById(records.photos.listRecords()),
    places: sortById(records.places.listRecords()),
    stamps: sortById(records.stamps.listRecords()),
  };
}
type RecordSnapshot = ReturnType<typeof getPhoneRecords>;

function convertToItems<Value extends { id: string }>(
  kind: ItemKind,
  values: Value[],
  getText: (value: Value) => string,
): (Item & { id: string })[] {
  return values.map((value) => ({ kind, id: value.id, text: getText(value) }));
}

export function listRecordItems(records: RecordSnapshot) {
  return [
    ...convertToItems('stageLogs', records.stageLogs, ({ overnightPlace }) => overnightPlace),
    ...convertToItems('journalEntries', records.journalEntries, ({ text }) => text),
    ...convertToItems('photos', records.photos, ({ takenAt }) => String(takenAt)),
    ...convertToItems('places', records.places, ({ name }) => name),
    ...convertToItems('stamps', records.stamps, ({ place }) => place),
  ];
}

/** Reads a user's data with the Admin SDK, without the app's adapters. */
export async function fetchServerSnapshot(firestore: Firestore, userId: string) {
  async function fetchDocuments(collection: string, userField = 'ownerId') {
    return (await firestore.collection(collection).where(userField, '==', userId).get()).docs;
  }

  async function fetchRecords<Value extends { id: string }>(
    collection: string,
    schema: z.ZodType<Value>,
  ) {
    const documents = await fetchDocuments(collection);
    return sortById(documents.flatMap((document) => parseRecord(document, schema) ?? []));
  }

  const records: RecordSnapshot = {
    walks: await fetchRecords('walks', walkSchema),
    stageLogs: await fetchRecords('stageLogs', stageLogSchema),
    journalEntries: await fetchRecords('journalEntries', journalEntrySchema),
    photos: await fetchRecords('photos', photoSchema),
    places: await fetchRecords('places', placeSchema),
    stamps: await fetchRecords('stamps', stampSchema),
  };
  const messages = (await fetchDocuments('messages', 'senderId')).map(parseMessage);
  const posts = (await fetchDocuments('bulletinPosts', 'authorId')).flatMap(
    (document) => bulletinPostSchema.safeParse(document.data()).data ?? [],
  );
  return {
    records,
    items: [
      ...listRecordItems(records),
      ...convertToItems('messages', messages, ({ text }) => text),
      ...convertToItems('bulletinPosts', posts, ({ text }) => text),
    ],
    mediaFileIds: (await fetchDocuments('mediaFiles')).map(({ id }) => id),
  };
}
