import { countTilePacks, MAX_TILE_PACK_COUNT } from '@vieira/core';
import { sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getDownloadStore } from '../../controllers/offlineMaps/downloadState';
import { useOfflineRegions } from '../../hooks/offlineMaps/useDownloads';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { AppText, Column, GradientCard, Icon, Row } from '../Common';
import { formatMegabytes } from './formatMegabytes';

export function StorageCard() {
  const { t } = useTranslation('offlineMaps');
  const formatter = useFormatter();
  const regions = useOfflineRegions();
  const sizeBytes = useStore(getDownloadStore(useRuntime()), ({ packsById }) =>
    sumBy(Object.values(packsById), (pack) => pack.sizeBytes),
  );
  const tilePackCount = useMemo(
    () => countTilePacks(regions.flatMap(({ boxes }) => boxes)),
    [regions],
  );
  return (
    <GradientCard gradient="purple">
      <Row gap="md">
        <Icon name="phone-portrait-outline" size={32} color="onPrimary" />
        <Column gap="none" fill>
          <AppText variant="heading" color="onPrimary" isTabular>
            {formatMegabytes(formatter, sizeBytes)}
          </AppText>
          <AppText variant="caption" color="onPrimary">
            {t('storage', { percent: Math.ceil((tilePackCount / MAX_TILE_PACK_COUNT) * 100) })}
          </AppText>
        </Column>
      </Row>
    </GradientCard>
  );
}
