import type { StageLog } from '@vieira/core';
import { maxBy, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { ListCard, ListRow, SectionHeader } from '../Common';

export function RecapHighlights({ stageLogs }: { stageLogs: readonly StageLog[] }) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatKm, formatMeters, formatDuration } = useFormatter();
  const longestLog = maxBy(stageLogs, ({ km }) => km);
  const highestAscentLog = maxBy(stageLogs, ({ ascentM }) => ascentM);
  if (!longestLog || !highestAscentLog) return null;

  const totalDurationMs = sumBy(stageLogs, ({ durationMs }) => durationMs);
  const formatStage = (log: StageLog) =>
    t('common:fromTo', { from: log.startName, to: log.endName });
  return (
    <>
      <SectionHeader icon="sparkles" title={t('recap.highlights')} />
      <ListCard>
        <ListRow
          icon="footsteps"
          title={`${t('recap.longestStage')} · ${formatKm(longestLog.km)}`}
          subtitle={formatStage(longestLog)}
        />
        {highestAscentLog.ascentM > 0 && (
          <ListRow
            icon="trending-up"
            tone="info"
            title={`${t('recap.biggestClimb')} · ${formatMeters(highestAscentLog.ascentM)}`}
            subtitle={formatStage(highestAscentLog)}
          />
        )}
        <ListRow
          icon="time"
          tone="success"
          title={`${t('recap.walkingTime')} · ${formatDuration(totalDurationMs)}`}
          subtitle={t('common:stageCount', { count: stageLogs.length })}
        />
      </ListCard>
    </>
  );
}
