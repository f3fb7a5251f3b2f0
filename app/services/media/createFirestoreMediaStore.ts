import { AppError, getMediaFileId, MINUTE_MS, type FailureKind } from '@vieira/core';
import { Bytes, deleteDoc, doc, setDoc } from 'firebase/firestore/lite';
import { awaitResponse } from '../firebase/awaitResponse';
import type { FirebaseClients } from '../firebase/createFirebaseClients';
import type { MediaStore } from './MediaStore';

/** Enough for the largest image, base64-encoded, at 45 kbit/s. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

const FAILURE_KINDS_BY_STATUS: Partial<Record<number, FailureKind>> = {
  401: 'unauthenticated',
  404: 'denied',
};

export function createFirestoreMediaStore({
  auth,
  functionsUrl,
  liteFirestore,
}: FirebaseClients): MediaStore {
  const getFileUrl = (fileId: string) => `${functionsUrl}/media/${fileId}`;
  const getFileId = (url: string) => url.slice(url.lastIndexOf('/') + 1);
  const getDocument = (fileId: string) => doc(liteFirestore, 'mediaFiles', fileId);

  /** Takes an id, not a URL, so that the ID token is only ever sent to `functionsUrl`. */
  async function fetchBytes(fileId: string): Promise<Uint8Array> {
    await auth.authStateReady();
    const idToken = await auth.currentUser?.getIdToken();
    if (!idToken) throw new AppError('unauthenticated', `Download of ${fileId} requires a user`);
    const headers = { Authorization: `Bearer ${idToken}` };
    const response = await fetch(getFileUrl(fileId), { headers }).catch((cause: unknown) => {
      throw new AppError('unavailable', `Download of ${fileId} got no response`, { cause });
    });
    if (!response.ok) {
      const kind = FAILURE_KINDS_BY_STATUS[response.status] ?? 'unavailable';
      throw new AppError(kind, `Download of ${fileId} failed with HTTP ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  }

  return {
    getUrl: (reference) => getFileUrl(getMediaFileId(reference)),
    async upload(file) {
      const fileId = getMediaFileId(file);
      const document = { ...file, bytes: Bytes.fromUint8Array(file.bytes) };
      await awaitResponse(setDoc(getDocument(fileId), document), UPLOAD_TIMEOUT_MS);
      return getFileUrl(fileId);
    },
    download: (url) => awaitResponse(fetchBytes(getFileId(url)), DOWNLOAD_TIMEOUT_MS),
    remove: (url) => awaitResponse(deleteDoc(getDocument(getFileId(url)))),
  };
}
