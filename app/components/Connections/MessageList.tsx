import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { MessageHistory } from '@vieira/core';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { fetchOlderMessages } from '../../controllers/connections/messageHistories';
import type { Session } from '../../controllers/session/Session';
import type { Conversation } from '../../hooks/connections/useConversations';
import { useDayFormatter } from '../../hooks/connections/useDayFormatter';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { useIsOnline } from '../../hooks/useRuntime';
import { AppText, Button } from '../Common';
import { MessageBubble } from './MessageBubble';
import { buildMessageRows, type MessageRow } from './messageRows';

const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface MessageListProps {
  session: Session;
  conversation: Conversation;
  history: MessageHistory;
}

export function MessageList({ session, conversation, history }: MessageListProps) {
  const { t } = useTranslation('connections');
  const { formatDay } = useDayFormatter();
  const now = useNow();
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const { pairId, person, queuedMessages } = conversation;
  const { messages, hasOlderMessages } = history;
  const rows = useMemo(
    () => buildMessageRows(messages, queuedMessages, now),
    [messages, queuedMessages, now],
  );
  const olderPage = useAsyncAction(() => fetchOlderMessages(session, pairId));
  const canFetchOlder = useIsOnline() && hasOlderMessages;

  const newestQueuedId = queuedMessages.at(-1)?.id;
  useEffect(() => {
    const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: true });
    if (newestQueuedId) scrollToEnd();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToEnd);
    return () => subscription.remove();
  }, [newestQueuedId]);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={rows}
      keyExtractor={({ message }) => message.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CHAT_SCROLLING}
      onStartReached={canFetchOlder ? olderPage.run : null}
      ListHeaderComponent={
        hasOlderMessages ? (
          <Button
            isCompact
            variant="text"
            label={t('conversation.earlier')}
            isDisabled={!canFetchOlder}
            isBusy={olderPage.isRunning}
            onPress={olderPage.run}
          />
        ) : null
      }
      renderItem={({ item: row }) => (
        <>
          {row.separatorDate !== null && (
            <AppText
              role="heading"
              variant="smallStrong"
              color="textMuted"
              align="center"
              style={styles.separator}
            >
              {formatDay(row.separatorDate, 'long')}
            </AppText>
          )}
          <MessageBubble session={session} row={row} otherName={person.displayName} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ separator: { padding: SPACING.md } });
