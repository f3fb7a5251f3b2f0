import {
  createConnectTokenCallable,
  disconnectUserCallable,
  markConversationReadCallable,
  redeemConnectTokenCallable,
  reportAbuseCallable,
  setUserBlockedCallable,
} from '@vieira/core';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { createUserCallable } from '../common/createCallable';
import type { FunctionServices } from '../FunctionServices';
import { createConnectToken, redeemConnectToken } from './connectTokens';
import { announceMessage, markConversationRead, parseMessage } from './conversationState';
import { disconnectUser } from './deleteConnection';
import { reportAbuse } from './reportAbuse';
import { setUserBlocked } from './setUserBlocked';

export function createConnectionFunctions(services: FunctionServices) {
  return {
    createConnectToken: createUserCallable(
      services,
      createConnectTokenCallable,
      createConnectToken,
    ),
    redeemConnectToken: createUserCallable(
      services,
      redeemConnectTokenCallable,
      redeemConnectToken,
    ),
    disconnectUser: createUserCallable(services, disconnectUserCallable, disconnectUser),
    markConversationRead: createUserCallable(
      services,
      markConversationReadCallable,
      markConversationRead,
    ),
    setUserBlocked: createUserCallable(services, setUserBlockedCallable, setUserBlocked),
    reportAbuse: createUserCallable(services, reportAbuseCallable, reportAbuse),
    announceMessage: onDocumentCreated(
      { document: 'messages/{messageId}', retry: true },
      async ({ data }) => {
        if (data) await announceMessage(services, parseMessage(data));
      },
    ),
  };
}
