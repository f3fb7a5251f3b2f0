import type { Message } from '@vieira/core';
import { buildConnection } from '../../functions/src/connections/connectionDocuments';
import { createTestServices } from './createTestServices';
import { flushPromises } from './flushPromises';
import { startSession } from './startRuntime';

export const GIULIA = { userId: 'giulia', displayName: 'Giulia' };

/** Signs in on in-memory services as a user who is connected to `GIULIA`. */
export async function startConnectedSession() {
  const services = createTestServices();
  const session = await startSession(services);
  const serverStore = services.messageBackend.store;
  const connection = buildConnection(GIULIA, { userId: session.userId, displayName: 'Anna' }, 1);
  const { pairId } = connection;
  serverStore.setState({ connections: [connection] });

  function receiveMessage(text: string): Promise<void> {
    const message: Message = {
      id: services.createId(),
      pairId,
      senderId: GIULIA.userId,
      text,
      sentAt: services.clock.getTime(),
    };
    serverStore.setState(({ messages }) => ({
      messages: [...messages, message],
      connections: [
        { ...connection, lastMessage: message, lastSentAt: { [GIULIA.userId]: message.sentAt } },
      ],
    }));
    return flushPromises();
  }
  return { services, session, connection, pairId, receiveMessage };
}
