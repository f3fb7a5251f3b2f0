import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import type { Conversation } from '../../hooks/connections/useConversations';
import { useMessageHistory } from '../../hooks/connections/useMessageHistory';
import { usePersonMenu } from '../../hooks/connections/usePersonMenu';
import {
  EmptyState,
  ListPlaceholder,
  Notice,
  OfflineBanner,
  Screen,
  ScreenScroll,
} from '../Common';
import { PersonMenuSheets } from '../Moderation/PersonMenuSheets';
import { ConversationHeader } from './ConversationHeader';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

interface ConversationViewProps {
  session: Session;
  conversation: Conversation;
}

function ConversationBody({ session, conversation }: ConversationViewProps) {
  const { t } = useTranslation(['connections', 'common']);
  const { history, listener } = useMessageHistory(session, conversation);
  const { status, restart } = listener;
  const { lastMessage, person, queuedMessages } = conversation;
  if (!history) return null;

  if (history.messages.length > 0 || queuedMessages.length > 0) {
    const hasFailed = status !== 'live' && status !== 'loading' && status !== 'offline';
    return (
      <>
        {hasFailed && (
          <Notice
            isBanner
            tone="warning"
            message={t('conversation.failed')}
            action={{ label: t('common:retry'), onPress: restart }}
          />
        )}
        <MessageList session={session} conversation={conversation} history={history} />
      </>
    );
  }
  if (lastMessage && status !== 'live')
    return <ListPlaceholder status={status} onRetry={restart} />;
  return (
    <ScreenScroll>
      <EmptyState
        icon="hand-right"
        title={t('conversation.empty.title', { name: person.displayName })}
        message={t('conversation.empty.message')}
      />
    </ScreenScroll>
  );
}

export function ConversationView({ session, conversation }: ConversationViewProps) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const menu = usePersonMenu();
  const { pairId, person } = conversation;

  return (
    <Screen
      header={
        <ConversationHeader
          conversation={conversation}
          onOpenMenu={() => menu.openMenu({ person })}
        />
      }
      footer={<MessageComposer session={session} pairId={pairId} />}
    >
      <OfflineBanner message={t('conversation.offline')} />
      <ConversationBody session={session} conversation={conversation} />
      <PersonMenuSheets
        session={session}
        menu={menu}
        onConversationEnded={() => navigation.goBack()}
      />
    </Screen>
  );
}
