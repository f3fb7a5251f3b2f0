import { parseMediaFileId } from '@vieira/core';
import { onRequest } from 'firebase-functions/https';
import { isActiveCaller } from '../common/createCallable';
import type { FunctionServices } from '../FunctionServices';
import { createMediaErasureTrigger } from './createMediaErasureTrigger';
import { fetchMediaFile } from './fetchMediaFile';

/** Returns the user id of a `Bearer <ID token>` header, or null if it is invalid or revoked. */
async function authenticateUser(
  services: FunctionServices,
  authorization = '',
): Promise<string | null> {
  const [scheme, idToken] = authorization.split(' ');
  if (scheme !== 'Bearer' || !idToken) return null;
  const token = await services.auth.verifyIdToken(idToken).catch(() => null);
  return token && (await isActiveCaller(services, { uid: token.uid, token })) ? token.uid : null;
}

export function createMediaFunctions(services: FunctionServices) {
  return {
    erasePhotoMedia: createMediaErasureTrigger(services, 'photos'),
    eraseStampMedia: createMediaErasureTrigger(services, 'stamps'),
    /** `GET /media/{fileId}` serves a JPEG to its owner. */
    media: onRequest(async (request, response) => {
      // An HTTP cache would keep the bytes after the photo is deleted.
      response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
      if (request.method !== 'GET') {
        response.set('Allow', 'GET').sendStatus(405);
        return;
      }
      const userId = await authenticateUser(services, request.get('Authorization'));
      if (userId === null) {
        response.set('WWW-Authenticate', 'Bearer').sendStatus(401);
        return;
      }
      const reference = parseMediaFileId(request.path.slice(1));
      const file = reference && (await fetchMediaFile(services.firestore, reference));
      if (file?.ownerId === userId) response.type('image/jpeg').send(file.bytes);
      else response.sendStatus(404);
    }),
  };
}
