import type { Route } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Card, Column, ElevationChart, StatRow } from '../Common';

/** The name, main figures and elevation profile of a route. */
export function RouteOverview({ route }: { route: Route }) {
  const { t } = useTranslation(['routes', 'common']);
  const { language, formatKm, formatNumber } = useFormatter();
  const stats = [
    { value: formatKm(route.totalKm, route.isCustom ? 1 : 0), label: t('distance') },
    {
      value: formatNumber(route.stageCount),
      label: t('stageUnit', { ns: 'common', count: route.stageCount }),
    },
  ];
  if (route.hostelCount > 0) {
    stats.push({ value: formatNumber(route.hostelCount), label: t('sections.hostels') });
  }
  return (
    <>
      <Column gap="none">
        <AppText role="heading" variant="title">
          {route.name[language]}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('common:fromTo', { from: route.startName, to: route.endName })}
        </AppText>
      </Column>
      <Card>
        <StatRow stats={stats} />
        <ElevationChart line={route.line} startKm={0} endKm={route.totalKm} height={56} />
      </Card>
    </>
  );
}
