import { TRAIL_RANGE_KM, type PeopleListName } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { NearbyPeople } from '../../hooks/trail/useNearbyPeople';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Card, SectionHeader } from '../Common';

const LIST_ICONS = {
  ahead: 'arrow-up-circle',
  behind: 'arrow-down-circle',
  village: 'home',
} as const;

interface ListPartProps {
  listName: PeopleListName;
  nearby: NearbyPeople;
}

export function PeopleListHeader({ listName, nearby }: ListPartProps) {
  const { t } = useTranslation('trail');
  const { people, isComplete } = nearby.lists[listName];

  function getDetail(): string | undefined {
    if (people.length === 0) return undefined;
    if (listName === 'village') return nearby.stageEnd?.name;
    return isComplete
      ? t('people.count', { count: people.length })
      : t('people.minimumCount', { minimum: people.length });
  }

  return (
    <View style={{ paddingTop: SPACING.md, paddingBottom: SPACING.sm }}>
      <SectionHeader
        icon={LIST_ICONS[listName]}
        title={t(`people.${listName}`)}
        detail={getDetail()}
      />
    </View>
  );
}

export function EmptyPeopleList({
  listName,
  nearby,
  viewerKm,
}: ListPartProps & { viewerKm: number }) {
  const { t } = useTranslation('trail');
  const { formatKm } = useFormatter();
  const { stageEnd } = nearby;

  function getMessage(): string {
    if (listName !== 'village')
      return t(`people.empty.${listName}`, { distance: formatKm(TRAIL_RANGE_KM, 0) });
    if (!stageEnd) return t('people.empty.routeEnd');
    return t(stageEnd.isNextVillage ? 'people.empty.village' : 'people.empty.farVillage', {
      village: stageEnd.name,
      distance: formatKm(stageEnd.kmAlong - viewerKm),
    });
  }

  return (
    <Card>
      <AppText variant="caption" color="textMuted">
        {getMessage()}
      </AppText>
    </Card>
  );
}
