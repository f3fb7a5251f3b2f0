import { useNavigation } from '@react-navigation/native';
import type { Place } from '@vieira/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecordKey } from '../../controllers/sync/uploadRecord';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Button, Icon, ListRow } from '../Common';
import { PlaceSheet } from './PlaceSheet';
import { PLACE_TYPE_STYLES } from './placeTypeStyles';

const SYNC_ICONS = {
  pending: { name: 'cloud-upload-outline', color: 'warning' },
  failed: { name: 'alert-circle', color: 'danger' },
} as const;

/** Opens the place's sheet. In a recycling list, give it the place's id as `key`. */
export function PlaceRow({ place }: { place: Place }) {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  const syncStatus = useSyncStatus(getRecordKey('places', place.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSynced = syncStatus === 'synced';

  function showOnMap(): void {
    setIsSheetOpen(false);
    navigation.navigate('Tabs', { screen: 'Map', params: { placeId: place.id } }, { pop: true });
  }

  return (
    <>
      <ListRow
        {...PLACE_TYPE_STYLES[place.type]}
        title={place.name}
        subtitle={compact([
          t(`placeType.${place.type}`),
          isSynced ? place.note : t(`common:sync.${syncStatus}`),
        ]).join(' · ')}
        subtitleLineCount={2}
        trailing={isSynced ? undefined : <Icon {...SYNC_ICONS[syncStatus]} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <PlaceSheet place={place} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Button variant="tonal" icon="map-outline" label={t('showOnMap')} onPress={showOnMap} />
      </PlaceSheet>
    </>
  );
}
