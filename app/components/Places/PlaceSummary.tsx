import { useNavigation } from '@react-navigation/native';
import type { Place } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { getRecordKey } from '../../controllers/sync/uploadRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { AppText, Notice, Pill, Row, SyncStatusPill } from '../Common';
import { PLACE_TYPE_STYLES } from './placeTypeStyles';
import { PlaceVisibility } from './PlaceVisibility';

export function PlaceSummary({ place }: { place: Place }) {
  const { t } = useTranslation('map');
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const syncStatus = useSyncStatus(getRecordKey('places', place.id));
  return (
    <>
      <Row wrap>
        <Pill {...PLACE_TYPE_STYLES[place.type]} label={t(`placeType.${place.type}`)} />
        <Pill tone="neutral" icon="calendar" label={formatDate(place.date)} />
        {syncStatus === 'pending' && <SyncStatusPill collection="places" id={place.id} />}
      </Row>
      {place.note !== '' && <AppText selectable>{place.note}</AppText>}
      <PlaceVisibility isShared={place.walkId !== null} />
      {syncStatus === 'failed' && (
        <Notice
          tone="danger"
          message={t('sync.failure')}
          action={{ label: t('sync.review'), onPress: () => navigation.navigate('PendingUploads') }}
        />
      )}
    </>
  );
}
