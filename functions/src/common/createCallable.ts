import { AppError, type CallableContract } from '@vieira/core';
import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import * as z from 'zod';
import { isSessionRevoked, type Caller } from '../account/sessionRevocations';
import type { FunctionServices } from '../FunctionServices';
import { getDeletedAccountReference } from './documents';

/** Creates a callable that guests may use. A thrown `AppError` reaches the app with its reason. */
export function createPublicCallable<Request, Response>(
  contract: CallableContract<Request, Response>,
  handleRequest: (data: Request, request: CallableRequest<unknown>) => Promise<Response>,
) {
  return onCall(async (request: CallableRequest<unknown>) => {
    const result = contract.requestSchema.safeParse(request.data);
    if (!result.success) {
      const message = `Invalid request to ${contract.name}: ${z.prettifyError(result.error)}`;
      throw new HttpsError('invalid-argument', message, { reason: 'invalidRequest' });
    }
    try {
      return await handleRequest(result.data, request);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      if (error.reason === null) throw new HttpsError('unavailable', error.message);
      throw new HttpsError('failed-precondition', error.message, { reason: error.reason });
    }
  });
}

/** An ID token stays valid for up to an hour after a deletion or a revocation of its session. */
export async function isActiveCaller(
  { firestore }: FunctionServices,
  caller: Caller,
): Promise<boolean> {
  const [deletionMarker, isRevoked] = await Promise.all([
    getDeletedAccountReference(firestore, caller.uid).get(),
    isSessionRevoked(firestore, caller),
  ]);
  return !deletionMarker.exists && !isRevoked;
}

/** Creates a callable for signed-in users whose account is not deleted. */
export function createUserCallable<Request, Response>(
  services: FunctionServices,
  contract: CallableContract<Request, Response>,
  handleRequest: (services: FunctionServices, userId: string, data: Request) => Promise<Response>,
) {
  return createPublicCallable(contract, async (data, { auth }) => {
    if (!auth || !(await isActiveCaller(services, auth))) {
      throw new HttpsError('unauthenticated', `${contract.name} requires a signed-in user`);
    }
    return handleRequest(services, auth.uid, data);
  });
}
