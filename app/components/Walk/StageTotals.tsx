import type { StageLog } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, GradientCard, GradientStatRow } from '../Common';
import { formatPace } from './formatStopwatch';

export function StageTotals({ stageLog: { km, durationMs, ascentM } }: { stageLog: StageLog }) {
  const { t } = useTranslation('walk');
  const { formatKm, formatDuration, formatMeters } = useFormatter();
  const stats = [
    { value: formatDuration(durationMs), label: t('stats.time') },
    { value: formatPace(km, durationMs), label: t('stats.pace') },
    { value: formatMeters(ascentM), label: t('stats.ascent') },
  ];
  return (
    <GradientCard gradient="dusk">
      <AppText variant="display" color="onPrimary">
        {formatKm(km)}
      </AppText>
      <GradientStatRow stats={stats} valueVariant="section" />
    </GradientCard>
  );
}
