import { getMediaFileId, idSchema, type MediaReference } from '@vieira/core';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { parseRecord } from '../common/documents';

const parentRecordSchema = z.object({ ownerId: idSchema, walkId: idSchema });

interface StoredMediaFile {
  ownerId: string;
  walkId: string;
  bytes: Buffer;
}

/**
 * Returns a JPEG with the owner and walk of its record, in two reads; the caller authorizes with
 * those. Returns null as soon as the record is a tombstone, even if the bytes are not yet erased.
 */
export async function fetchMediaFile(
  firestore: Firestore,
  reference: MediaReference,
): Promise<StoredMediaFile | null> {
  if (!idSchema.safeParse(reference.recordId).success) return null;
  const [recordSnapshot, fileSnapshot] = await Promise.all([
    firestore.collection(reference.collection).doc(reference.recordId).get(),
    firestore.collection('mediaFiles').doc(getMediaFileId(reference)).get(),
  ]);
  const record = parseRecord(recordSnapshot, parentRecordSchema);
  const bytes: unknown = fileSnapshot.get('bytes');
  return record && Buffer.isBuffer(bytes) ? { ...record, bytes } : null;
}
