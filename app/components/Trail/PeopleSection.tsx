import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import type { OnRouteLocation } from '../../controllers/trail/trailLocation';
import { showMoreRows } from '../../controllers/trail/trailStores';
import { watchPeople } from '../../controllers/trail/watchPeople';
import { useConversations } from '../../hooks/connections/useConversations';
import { usePersonMenu } from '../../hooks/connections/usePersonMenu';
import { useNearbyPeople } from '../../hooks/trail/useNearbyPeople';
import { useTrailListener } from '../../hooks/trail/useTrailListener';
import { useNow } from '../../hooks/useNow';
import { Button, Column, ListCard, ListCardItem, ListRow, useScreenContentStyle } from '../Common';
import { PersonMenuSheets } from '../Moderation/PersonMenuSheets';
import { EmptyPeopleList, PeopleListHeader } from './PeopleListParts';
import { buildPeopleRows, type PeopleRow } from './peopleRows';
import { PersonRow } from './PersonRow';
import { TrailListFrame } from './TrailListFrame';
import { TrailStrip } from './TrailStrip';
import { TrailSettingsCard, VisibilityNotice } from './VisibilityControls';

export function PeopleSection({
  session,
  location,
}: {
  session: Session;
  location: OnRouteLocation;
}) {
  const { t } = useTranslation('trail');
  const contentStyle = useScreenContentStyle();
  const now = useNow();
  const listener = useTrailListener(watchPeople, location);
  const nearby = useNearbyPeople(session, location, now);
  const menu = usePersonMenu();
  const pairIds = new Map(useConversations().map(({ person, pairId }) => [person.userId, pairId]));
  const hasPeople = Object.values(nearby.lists).some(({ people }) => people.length > 0);
  const viewerKm = location.kmAlong;

  function renderRow({ item: row }: { item: PeopleRow }) {
    switch (row.kind) {
      case 'header':
        return <PeopleListHeader listName={row.listName} nearby={nearby} />;
      case 'empty':
        return <EmptyPeopleList listName={row.listName} nearby={nearby} viewerKm={viewerKm} />;
      case 'more':
        return (
          <ListCardItem isLast isFirst={false}>
            <Button
              isCompact
              variant="text"
              icon="chevron-down"
              label={t('people.showMore')}
              accessibilityLabel={`${t('people.showMore')}: ${t(`people.${row.listName}`)}`}
              onPress={() => showMoreRows(session, row.listName)}
            />
          </ListCardItem>
        );
      case 'person':
        return (
          <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
            <PersonRow
              presence={row.presence}
              viewerKm={viewerKm}
              now={now}
              pairId={pairIds.get(row.presence.userId)}
              onOpenMenu={menu.openMenu}
            />
          </ListCardItem>
        );
    }
  }

  return (
    <>
      <TrailListFrame
        listener={listener}
        walk={location.walk}
        hasItems={hasPeople}
        currentAt={nearby.currentAt}
      >
        <FlashList
          data={buildPeopleRows(nearby.lists, listener.status === 'live')}
          renderItem={renderRow}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          contentContainerStyle={contentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <Column>
              <TrailStrip nearby={nearby} viewerKm={viewerKm} />
              <VisibilityNotice session={session} recordedAt={location.recordedAt} now={now} />
              {!hasPeople && (
                <ListCard>
                  <ListRow
                    icon="leaf"
                    tone="success"
                    title={t('people.nobody.title')}
                    subtitle={t('people.nobody.message')}
                  />
                </ListCard>
              )}
            </Column>
          }
          ListFooterComponent={<TrailSettingsCard session={session} />}
        />
      </TrailListFrame>
      <PersonMenuSheets session={session} menu={menu} />
    </>
  );
}
