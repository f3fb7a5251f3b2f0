import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListPlaceholder,
  MissingContentScreen,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../components/Common';
import { ConversationView } from '../components/Connections/ConversationView';
import { useConversations, useConversationsStatus } from '../hooks/connections/useConversations';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation(['connections', 'trail']);
  const session = useSession();
  const status = useConversationsStatus();
  const conversation = useConversations().find(({ pairId }) => pairId === route.params.pairId);

  if (!session) return <MissingContentScreen />;
  if (conversation)
    return (
      <ConversationView key={conversation.pairId} session={session} conversation={conversation} />
    );
  // A push can open a conversation before its connection has been received.
  return (
    <Screen header={<ScreenHeader dismissal="back" title={t('trail:sections.messages')} />}>
      {status === 'live' ? (
        <ScreenScroll>
          <EmptyState
            icon="chatbubbles"
            title={t('conversation.ended.title')}
            message={t('conversation.ended.message')}
          />
        </ScreenScroll>
      ) : (
        <ListPlaceholder status={status} />
      )}
    </Screen>
  );
}
