import { estimateDownloadBytes } from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import type { RegionDownload, RegionStatus } from '../../controllers/offlineMaps/downloadState';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Column, Pill, ProgressBar, Row, type IconName } from '../Common';
import { formatMegabytes } from './formatMegabytes';

const STATUS_STYLES: Record<RegionStatus, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'time', tone: 'neutral' },
  downloading: { icon: 'arrow-down-circle', tone: 'info' },
  ready: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

export function RegionProgress({ download }: { download: RegionDownload }) {
  const { region, status, requiredNetwork, progress, downloadedBytes } = download;
  const { t } = useTranslation('offlineMaps');
  const formatter = useFormatter();
  const estimatedBytes = useMemo(() => estimateDownloadBytes(region.boxes), [region.boxes]);
  const isReady = status === 'ready';
  const size = formatMegabytes(formatter, isReady ? downloadedBytes : estimatedBytes);
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Pill
          {...STATUS_STYLES[status]}
          label={requiredNetwork ? t(`waitingFor.${requiredNetwork}`) : t(`status.${status}`)}
        />
        <AppText variant="label" color="textMuted" isTabular>
          {isReady ? size : t('region.progress', { percent: Math.floor(progress * 100), size })}
        </AppText>
      </Row>
      {!isReady && <ProgressBar fraction={progress} label={t('region.progressLabel')} />}
    </Column>
  );
}
