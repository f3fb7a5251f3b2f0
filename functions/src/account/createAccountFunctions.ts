import {
  createRefusal,
  deleteAccountCallable,
  getDeletionStatusCallable,
  MINUTE_MS,
  redeemSignInCodeCallable,
  requestSignInCodeCallable,
  SECOND_MS,
} from '@vieira/core';
import { onSchedule } from 'firebase-functions/scheduler';
import { createPublicCallable } from '../common/createCallable';
import { getDeletedAccountReference } from '../common/documents';
import type { FunctionServices } from '../FunctionServices';
import { createLegalApp } from '../legal/createLegalApp';
import { createWebFunction } from '../web/createWebApp';
import { eraseAccount, resumeAccountDeletions } from './eraseAccount';
import { getCallerNetwork } from './getCallerNetwork';
import { grantSignIn } from './grantSignIn';
import { isSessionRevoked, type Caller } from './sessionRevocations';
import { consumeSignInCode, sendSignInCode } from './signInCodes';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

async function hasRecentSignIn({ clock, firestore }: FunctionServices, caller: Caller) {
  const signInAgeMs = clock.getTime() - caller.token.auth_time * SECOND_MS;
  return signInAgeMs <= MAX_SIGN_IN_AGE_MS && !(await isSessionRevoked(firestore, caller));
}

export function createAccountFunctions(services: FunctionServices) {
  return {
    requestSignInCode: createPublicCallable(requestSignInCodeCallable, async (data, request) => {
      await sendSignInCode(services, data, getCallerNetwork(request.rawRequest.headers));
      return null;
    }),

    redeemSignInCode: createPublicCallable(redeemSignInCodeCallable, async (data, request) => {
      await consumeSignInCode(services, data, getCallerNetwork(request.rawRequest.headers));
      return grantSignIn(services, data.email);
    }),

    deleteAccount: createPublicCallable(deleteAccountCallable, async (_data, { auth }) => {
      if (!auth || !(await hasRecentSignIn(services, auth))) {
        const message = `deleteAccount requires a sign-in within ${MAX_SIGN_IN_AGE_MS} ms`;
        throw createRefusal('recentSignInRequired', message);
      }
      await eraseAccount(services, auth.uid);
      return null;
    }),

    getDeletionStatus: createPublicCallable(getDeletionStatusCallable, async ({ userId }) => ({
      isDeleted: (await getDeletedAccountReference(services.firestore, userId).get()).exists,
    })),

    resumeAccountDeletions: onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540 }, () =>
      resumeAccountDeletions(services),
    ),

    legal: createWebFunction(createLegalApp(services)),
  };
}
