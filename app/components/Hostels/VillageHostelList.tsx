import { useNavigation } from '@react-navigation/native';
import { groupHostelsByVillage, type Hostel } from '@vieira/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Button, Column, Icon, ListCard, Row } from '../Common';
import { HostelRow } from './HostelRow';

const PAGE_SIZE = 25;

interface LinkedHostelRowProps {
  routeId: string;
  hostel: Hostel;
  originKm: number;
}

/** Memoized, so that a new page renders only its own rows. */
const LinkedHostelRow = memo(function LinkedHostelRow({
  routeId,
  hostel,
  originKm,
}: LinkedHostelRowProps) {
  const { t } = useTranslation('routes');
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  return (
    <HostelRow
      hostel={hostel}
      distanceLabel={t('kmMark', { km: formatNumber(hostel.kmAlong - originKm, 1) })}
      onPress={() => navigation.navigate('HostelDetail', { routeId, hostelId: hostel.id })}
    />
  );
});

interface VillageHostelListProps {
  routeId: string;
  hostels: readonly Hostel[];
  /** The position on the route from which the rows count their km. */
  originKm?: number;
}

/** Hostels grouped by village, mounted one page at a time. */
export function VillageHostelList({ routeId, hostels, originKm = 0 }: VillageHostelListProps) {
  const { t } = useTranslation('routes');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  return (
    <>
      {groupHostelsByVillage(hostels.slice(0, rowLimit)).map((group) => (
        <Column key={group.hostels[0]?.id} gap="sm">
          <Row gap="xs">
            <Icon name="location" size={15} color="primaryText" />
            <AppText role="heading" variant="label">
              {group.villageName ?? t('hostels.alongTheWay')}
            </AppText>
          </Row>
          <ListCard>
            {group.hostels.map((hostel) => (
              <LinkedHostelRow
                key={hostel.id}
                routeId={routeId}
                hostel={hostel}
                originKm={originKm}
              />
            ))}
          </ListCard>
        </Column>
      ))}
      {hostels.length > rowLimit && (
        <Button
          variant="tonal"
          icon="chevron-down"
          label={t('hostels.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
