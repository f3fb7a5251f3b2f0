import {
  createRefusal,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type Language,
} from '@vieira/core';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import * as z from 'zod';
import { consumeRateLimit } from '../common/consumeRateLimit';
import { createToken, hashText } from '../common/tokens';
import type { FunctionServices } from '../FunctionServices';
import { buildSignInMail } from './buildSignInMail';

const MAX_ATTEMPT_COUNT = 5;
const HOURLY_ADDRESS_LIMIT = { maxCount: 5, windowMs: HOUR_MS };
const DAILY_ADDRESS_LIMIT = { maxCount: 10, windowMs: DAY_MS };
// A hostel's Wi-Fi or a mobile carrier puts many people behind one IP address.
const CALLER_REQUEST_LIMIT = { maxCount: 40, windowMs: HOUR_MS };
const CALLER_ATTEMPT_LIMIT = { maxCount: 100, windowMs: HOUR_MS };

const storedCodeSchema = z.object({
  salt: z.string(),
  codeHash: z.string(),
  attemptCount: z.int(),
  expiresAt: z.number(),
});

function getSignInCodeReference(firestore: Firestore, email: string): DocumentReference {
  return firestore.collection('signInCodes').doc(hashText(email));
}

/** Replaces the address's code. It reads no account, so neither reply nor timing reveals one. */
export async function sendSignInCode(
  services: FunctionServices,
  { email, language }: { email: string; language: Language },
  callerNetwork: string,
): Promise<void> {
  const { clock, firestore, mailer } = services;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = createToken();
  const expiresAt = clock.getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;

  await firestore.runTransaction(async (transaction) => {
    await consumeRateLimit(
      services,
      transaction,
      { key: `signInCode/hourly/${email}`, ...HOURLY_ADDRESS_LIMIT },
      { key: `signInCode/daily/${email}`, ...DAILY_ADDRESS_LIMIT },
      { key: `signInCode/caller/${callerNetwork}`, ...CALLER_REQUEST_LIMIT },
    );
    transaction.set(getSignInCodeReference(firestore, email), {
      salt,
      codeHash: hashText(salt + code),
      attemptCount: 0,
      expiresAt,
      deleteAt: Timestamp.fromMillis(expiresAt),
    });
  });
  await mailer.sendMail(await buildSignInMail(email, code, language));
}

/** Deletes the address's code if `code` matches it. Otherwise counts the attempt and refuses. */
export async function consumeSignInCode(
  services: FunctionServices,
  { email, code }: { email: string; code: string },
  callerNetwork: string,
): Promise<void> {
  const { clock, firestore } = services;
  const reference = getSignInCodeReference(firestore, email);

  // The reason is returned, because throwing would roll back the attempt counts.
  const refusalReason = await firestore.runTransaction(async (transaction) => {
    const stored = storedCodeSchema.safeParse((await transaction.get(reference)).data()).data;
    await consumeRateLimit(services, transaction, {
      key: `signInAttempt/${callerNetwork}`,
      ...CALLER_ATTEMPT_LIMIT,
    });
    if (!stored || clock.getTime() >= stored.expiresAt) return 'codeExpired';
    if (hashText(stored.salt + code) === stored.codeHash) {
      transaction.delete(reference);
      return null;
    }
    const attemptCount = stored.attemptCount + 1;
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      transaction.delete(reference);
      return 'codeExpired';
    }
    transaction.update(reference, { attemptCount });
    return 'wrongCode';
  });
  if (refusalReason) throw createRefusal(refusalReason, `Sign-in code refused: ${refusalReason}`);
}
