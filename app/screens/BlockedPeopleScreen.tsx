import { getLocalDate, type Person } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Button,
  ConfirmSheet,
  EmptyState,
  ListCard,
  ListPlaceholder,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../components/Common';
import { setUserBlocked, watchBlocks } from '../controllers/connections/moderation';
import { useBlockedPeople } from '../hooks/connections/useBlockedPeople';
import { useFormatter } from '../hooks/useFormatter';
import { useListener } from '../hooks/useListener';
import { useSession } from '../hooks/useSession';
import { useSheetItem } from '../hooks/useSheetItem';

function BlockedPeopleList({ onUnblock }: { onUnblock: (person: Person) => void }) {
  const { t } = useTranslation('connections');
  const { formatDate } = useFormatter();
  const { status, restart } = useListener(watchBlocks);
  const people = useBlockedPeople();

  if (people.length === 0) {
    if (status !== 'live') return <ListPlaceholder status={status} onRetry={restart} />;
    return (
      <ScreenScroll>
        <EmptyState
          icon="shield-checkmark"
          accentIcons={['people', 'flag']}
          title={t('blocked.empty.title')}
          message={t('blocked.empty.message')}
        />
      </ScreenScroll>
    );
  }
  return (
    <>
      <OfflineBanner message={t('blocked.offline')} />
      <ScreenScroll>
        <AppText variant="caption" color="textMuted">
          {t('blocked.explanation')}
        </AppText>
        <ListCard>
          {people.map(({ userId, displayName, blockedAt }) => (
            <ListRow
              key={userId}
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle={
                blockedAt === null
                  ? t('blocked.pending')
                  : t('blocked.since', { date: formatDate(getLocalDate(blockedAt)) })
              }
              action={
                <Button
                  isCompact
                  variant="tonal"
                  label={t('blocked.unblock')}
                  accessibilityLabel={`${t('blocked.unblock')}: ${displayName}`}
                  onPress={() => onUnblock({ userId, displayName })}
                />
              }
            />
          ))}
        </ListCard>
      </ScreenScroll>
    </>
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation('connections');
  const session = useSession();
  const { item: person, openSheet, sheetControl } = useSheetItem<Person>();

  return (
    <Screen header={<ScreenHeader dismissal="back" title={t('blocked.title')} />}>
      <BlockedPeopleList onUnblock={openSheet} />
      {session && person && (
        <ConfirmSheet
          {...sheetControl}
          title={t('blocked.unblockTitle', { name: person.displayName })}
          message={t('blocked.unblockMessage')}
          confirmLabel={t('blocked.unblock')}
          onConfirm={() => setUserBlocked(session, person, false)}
        />
      )}
    </Screen>
  );
}
