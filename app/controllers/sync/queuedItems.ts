import type * as z from 'zod';
import type { SyncOperation } from './syncOperation';

export type QueuedOperations = ReadonlyMap<string, SyncOperation>;

export type QueuedItem<Payload> = Payload & { queueKey: string; hasFailed: boolean };

/** Returns the payloads of the queued operations of `type`, in the order they were queued. */
export function listQueuedItems<Payload extends object>(
  operations: QueuedOperations,
  type: string,
  payloadSchema: z.ZodType<Payload>,
): QueuedItem<Payload>[] {
  return [...operations.values()]
    .filter((operation) => operation.type === type)
    .map(({ key, payload, hasFailed }) => ({
      ...payloadSchema.parse(payload),
      queueKey: key,
      hasFailed,
    }));
}
