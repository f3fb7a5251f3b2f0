import type { Feature } from '../runtime/Runtime';
import { blockCache, connectionCache, messageDrafts } from './connectionStores';
import { markConversationReadOperation, sendMessageOperation } from './messages';
import {
  disconnectUserOperation,
  reportAbuseOperation,
  setUserBlockedOperation,
} from './moderation';
import { pullConnections } from './receiveConnections';

export const connectionsFeature: Feature = {
  operations: [
    disconnectUserOperation,
    markConversationReadOperation,
    reportAbuseOperation,
    sendMessageOperation,
    setUserBlockedOperation,
  ],
  async startSession(session) {
    await Promise.all(
      [blockCache, connectionCache, messageDrafts].map(({ restoreStore }) => restoreStore(session)),
    );
    pullConnections(session);
  },
};
