import { createRefusal } from '@vieira/core';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { FunctionServices } from '../FunctionServices';
import { hashText } from './tokens';

const useTimesSchema = z.array(z.number()).default([]);

export interface RateLimit {
  /** Names the action and the subject, such as `post/${userId}`. Only its hash is stored. */
  key: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts one use of each limit in a sliding window, or refuses with `rateLimited`. It reads and
 * then writes, so call it after the transaction's other reads.
 */
export async function consumeRateLimit(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  ...limits: RateLimit[]
): Promise<void> {
  const now = clock.getTime();
  const counters = await Promise.all(
    limits.map(async (limit) => ({
      ...limit,
      snapshot: await transaction.get(firestore.collection('rateLimits').doc(hashText(limit.key))),
    })),
  );
  for (const { snapshot, maxCount, windowMs } of counters) {
    const useTimes = useTimesSchema
      .parse(snapshot.get('useTimes'))
      .filter((useTime) => useTime > now - windowMs);
    if (useTimes.length >= maxCount) {
      throw createRefusal('rateLimited', `Limit of ${maxCount} uses in ${windowMs} ms reached`);
    }
    transaction.set(snapshot.ref, {
      useTimes: [...useTimes, now],
      deleteAt: Timestamp.fromMillis(now + windowMs),
    });
  }
}
