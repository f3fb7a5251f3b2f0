import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import {
  useConversations,
  useConversationsStatus,
  type Conversation,
} from '../../hooks/connections/useConversations';
import { useDayFormatter } from '../../hooks/connections/useDayFormatter';
import {
  AppText,
  Avatar,
  Button,
  Column,
  EmptyState,
  ListCardItem,
  ListPlaceholder,
  ListRow,
  OfflineBanner,
  Pill,
  ScreenScroll,
  useScreenContentStyle,
} from '../Common';
import { NotificationNotice } from '../Followers/NotificationNotice';
import { DeliveryStatus } from './DeliveryStatus';

function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const { formatTimeOrDay } = useDayFormatter();
  const { pairId, person, lastMessage, queuedMessages, createdAt, isUnread } = conversation;
  const queuedMessage = queuedMessages.at(-1);

  function getPreview(): string {
    if (queuedMessage) return t('list.ownMessage', { text: queuedMessage.text });
    if (!lastMessage) return t('list.noMessages');
    const { senderId, text } = lastMessage;
    return senderId === person.userId ? text : t('list.ownMessage', { text });
  }

  return (
    <ListRow
      leading={<Avatar name={person.displayName} size={48} />}
      title={person.displayName}
      subtitle={getPreview()}
      subtitleLineCount={2}
      onPress={() => navigation.navigate('Conversation', { pairId })}
      trailing={
        <Column gap="xs" align="flex-end" style={{ maxWidth: '35%' }}>
          {queuedMessage ? (
            <DeliveryStatus hasFailed={queuedMessage.hasFailed} />
          ) : (
            <AppText
              variant={isUnread ? 'smallStrong' : 'small'}
              color={isUnread ? 'primaryText' : 'textMuted'}
            >
              {formatTimeOrDay(lastMessage?.sentAt ?? createdAt)}
            </AppText>
          )}
          {isUnread && <Pill tone="solid" label={t('list.unread')} />}
        </Column>
      }
    />
  );
}

function NoConversations() {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  return (
    <ScreenScroll>
      <EmptyState
        icon="chatbubbles"
        accentIcons={['qr-code', 'walk']}
        title={t('list.empty.title')}
        message={t('list.empty.message')}
        action={{
          label: t('connect.scan'),
          icon: 'scan',
          onPress: () => navigation.navigate('Connect', { section: 'scan' }),
        }}
      >
        <Button
          isCompact
          variant="text"
          label={t('connect.myCode')}
          onPress={() => navigation.navigate('Connect', { section: 'myCode' })}
        />
      </EmptyState>
    </ScreenScroll>
  );
}

export function ConversationList({ session }: { session: Session }) {
  const { t } = useTranslation('connections');
  const contentStyle = useScreenContentStyle();
  const conversations = useConversations();
  const status = useConversationsStatus();

  if (conversations.length === 0) {
    return status === 'live' ? <NoConversations /> : <ListPlaceholder status={status} />;
  }
  return (
    <>
      <OfflineBanner message={t('conversation.offline')} />
      <NotificationNotice isBanner session={session} />
      <FlashList
        data={conversations}
        keyExtractor={({ pairId }) => pairId}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === conversations.length - 1}>
            <ConversationRow conversation={item} />
          </ListCardItem>
        )}
      />
    </>
  );
}
