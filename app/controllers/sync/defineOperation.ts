import type * as z from 'zod';
import type { Session } from '../session/Session';
import type { SyncOperation, SyncRequest } from './syncOperation';

export interface OperationHandler {
  type: string;
  send: (session: Session, payload: unknown) => Promise<void>;
  discard: (session: Session, payload: unknown) => Promise<void>;
}

interface OperationDefinition<Payload> {
  /** Stored with each queued operation, so it must not change between releases. */
  type: string;
  payloadSchema: z.ZodType<Payload>;
  /** Must be idempotent: it runs again after a timeout or a crash. */
  send: (session: Session, payload: Payload) => Promise<void>;
  /** Undoes the local change when the user discards the failed operation. */
  discard?: (session: Session, payload: Payload) => Promise<void>;
}

interface Operation<Payload> extends OperationHandler {
  enqueue: (
    session: Pick<Session, 'queue'>,
    request: Omit<SyncRequest, 'type' | 'payload'> & { payload: Payload },
  ) => Promise<void>;
}

/** Defines one type of queued server write. List the result in a feature's `operations`. */
export function defineOperation<Payload>(
  definition: OperationDefinition<Payload>,
): Operation<Payload> {
  const { type, payloadSchema, send, discard } = definition;
  return {
    type,
    send: async (session, payload) => send(session, payloadSchema.parse(payload)),
    discard: async (session, payload) => discard?.(session, payloadSchema.parse(payload)),
    enqueue: ({ queue }, request) => queue.enqueueOperation({ ...request, type }),
  };
}

function getOperationHandler(session: Session, type: string): OperationHandler {
  const handlers = session.runtime.features.flatMap((feature) => feature.operations ?? []);
  const handler = handlers.find((candidate) => candidate.type === type);
  if (!handler) throw new Error(`No feature handles operations of type "${type}"`);
  return handler;
}

export async function sendOperation(session: Session, operation: SyncOperation): Promise<void> {
  await getOperationHandler(session, operation.type).send(session, operation.payload);
}

/** Undoes a failed operation's local change and removes it from the queue. */
export async function discardOperation(session: Session, operation: SyncOperation): Promise<void> {
  const { queue } = session;
  await getOperationHandler(session, operation.type).discard(session, operation.payload);
  // Undoing may have queued a replacement under the same key.
  if (queue.store.getState().operations.get(operation.key) === operation) {
    await queue.removeOperation(operation.key);
  }
  void queue.flushOperations();
}
