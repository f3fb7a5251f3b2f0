import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  ScreenScroll,
  Skeleton,
} from '../components/Common';
import { RoutePickerSheet } from '../components/Map/RoutePickerSheet';
import { DownloadMapsSheet } from '../components/OfflineMaps/DownloadMapsSheet';
import { RegionCard } from '../components/OfflineMaps/RegionCard';
import { StorageCard } from '../components/OfflineMaps/StorageCard';
import { useRegionDownloads } from '../hooks/offlineMaps/useDownloads';
import { useRouteById } from '../hooks/useRecords';

function RegionList() {
  const { t } = useTranslation('offlineMaps');
  const downloads = useRegionDownloads();
  if (!downloads) return <Skeleton height={160} />;
  if (downloads.length === 0) {
    return (
      <EmptyState
        icon="map"
        accentIcons={['download', 'cloud-offline']}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <>
      <StorageCard />
      {[...downloads].reverse().map((download) => (
        <RegionCard key={download.region.id} download={download} />
      ))}
    </>
  );
}

export function OfflineDownloadsScreen() {
  const { t } = useTranslation('offlineMaps');
  const [openSheet, setOpenSheet] = useState<'routes' | 'download' | null>(null);
  const [routeId, setRouteId] = useState<string | null>(null);
  const route = useRouteById(routeId);
  const closeSheet = () => setOpenSheet(null);

  function selectRoute(selectedRouteId: string): void {
    setRouteId(selectedRouteId);
    setOpenSheet('download');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={t('subtitle')} dismissal="back" />}
      footer={
        <Button
          grow
          icon="download-outline"
          label={t('downloadMaps')}
          onPress={() => setOpenSheet('routes')}
        />
      }
    >
      <ScreenScroll>
        <RegionList />
      </ScreenScroll>
      <RoutePickerSheet
        isOpen={openSheet === 'routes'}
        onClose={closeSheet}
        onSelect={selectRoute}
      />
      {route && (
        <DownloadMapsSheet route={route} isOpen={openSheet === 'download'} onClose={closeSheet} />
      )}
    </Screen>
  );
}
