import { useNavigation } from '@react-navigation/native';
import { getLocalDate, HOUR_MS } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { peopleCache } from '../../controllers/trail/trailStores';
import type { Conversation } from '../../hooks/connections/useConversations';
import { useTrailLocation } from '../../hooks/trail/useTrailLocation';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useOffsetFormatter } from '../../hooks/useOffsetFormatter';
import { useSessionStore } from '../../hooks/useSession';
import { AppText, Avatar, Column, HeaderBar, IconButton, Row } from '../Common';

/** The header shows no age, so it shows a distance only from a position this recent. */
const MAX_POSITION_AGE_MS = HOUR_MS;

function useSubtitle({ person, createdAt }: Conversation): string {
  const { t } = useTranslation('connections');
  const { formatDate } = useFormatter();
  const { describeOffset } = useOffsetFormatter();
  const now = useNow();
  const location = useTrailLocation();
  const presence = useSessionStore(peopleCache.getStore, ({ people }) =>
    people.find(
      ({ userId, updatedAt }) => userId === person.userId && now - updatedAt < MAX_POSITION_AGE_MS,
    ),
  );

  return location.status === 'onRoute' && presence?.routeId === location.route.id
    ? describeOffset(presence.kmAlong - location.kmAlong)
    : t('conversation.since', { date: formatDate(getLocalDate(createdAt), 'short') });
}

interface ConversationHeaderProps {
  conversation: Conversation;
  onOpenMenu: () => void;
}

export function ConversationHeader({ conversation, onOpenMenu }: ConversationHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = useSubtitle(conversation);
  const { displayName } = conversation.person;

  return (
    <HeaderBar>
      <Row>
        <IconButton icon="arrow-back" label={t('back')} onPress={() => navigation.goBack()} />
        <Avatar name={displayName} />
        <Column fill gap="none">
          <AppText role="heading" variant="section" numberOfLines={1}>
            {displayName}
          </AppText>
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          tone="plain"
          label={t('more')}
          onPress={onOpenMenu}
        />
      </Row>
    </HeaderBar>
  );
}
