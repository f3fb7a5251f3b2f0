import { sumWalkedKm } from '@vieira/core';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsRestoring, useRecords } from '../../hooks/useRecords';
import { Skeleton, StatRow } from '../Common';

export function LifetimeStats() {
  const { t } = useTranslation('profile');
  const { formatKm, formatMeters, formatNumber } = useFormatter();
  const walks = useRecords('walks');
  const stageLogs = useRecords('stageLogs');
  const stampCount = useRecords('stamps').length;
  const stageCount = stageLogs.length;
  if (useIsRestoring('stageLogs')) return <Skeleton height={44} />;

  const listWalkLogs = (walkId: string) => stageLogs.filter((log) => log.walkId === walkId);
  const totalKm = sumBy(walks, (walk) => sumWalkedKm(walk, listWalkLogs(walk.id)));
  return (
    <StatRow
      stats={[
        { value: formatKm(totalKm, 0), label: t('stats.distance') },
        { value: formatMeters(sumBy(stageLogs, (log) => log.ascentM)), label: t('stats.ascent') },
        { value: formatNumber(stageCount), label: t('stats.stages', { count: stageCount }) },
        { value: formatNumber(stampCount), label: t('stats.stamps', { count: stampCount }) },
      ]}
    />
  );
}
