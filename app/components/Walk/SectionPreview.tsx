import {
  getCompostelaEligibility,
  splitSectionIntoStages,
  type Route,
  type WalkSection,
} from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import {
  Card,
  ElevationChart,
  ElevationSparkline,
  ListCard,
  ListRow,
  Notice,
  SectionHeader,
  StatRow,
} from '../Common';

function measureSectionKm({ start, end }: WalkSection): number {
  return end.kmAlong - start.kmAlong;
}

/** The distance, profile and stages of the chosen part of a route. */
export function SectionPreview({ route, section }: { route: Route; section: WalkSection }) {
  const { t } = useTranslation(['walk', 'common']);
  const { formatKm, formatNumber } = useFormatter();
  const stages = splitSectionIntoStages(route, section);
  const totalKm = measureSectionKm(section);
  const eligibility = getCompostelaEligibility(section);
  const getLineSection = ({ start, end }: WalkSection) => ({
    line: route.line,
    startKm: start.kmAlong,
    endKm: end.kmAlong,
  });

  return (
    <>
      <Card>
        <StatRow
          stats={[
            { value: formatKm(totalKm), label: t('stats.distance') },
            {
              value: formatNumber(stages.length),
              label: t('stageUnit', { ns: 'common', count: stages.length }),
            },
            { value: formatKm(totalKm / stages.length), label: t('start.dailyAverage') },
          ]}
        />
        <ElevationChart {...getLineSection(section)} />
        {eligibility && (
          <Notice
            icon="ribbon"
            tone={eligibility === 'eligible' ? 'success' : 'info'}
            message={t(`start.compostela.${eligibility}`)}
          />
        )}
      </Card>
      <SectionHeader
        icon="trail-sign"
        title={t('start.yourStages')}
        detail={t('start.stagesDetail')}
      />
      <ListCard>
        {stages.map((stage, index) => (
          <ListRow
            key={stage.end.kmAlong}
            title={stage.end.name}
            subtitle={`${t('common:day.number', { number: index + 1 })} · ${formatKm(measureSectionKm(stage))}`}
            trailing={<ElevationSparkline {...getLineSection(stage)} />}
          />
        ))}
      </ListCard>
    </>
  );
}
