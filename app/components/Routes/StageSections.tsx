import { listStageHostels, type Route, type Stage } from '@vieira/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SectionHeader } from '../Common';
import { StageForecast } from '../Forecasts/StageForecast';
import { VillageHostelList } from '../Hostels/VillageHostelList';
import { StageNotes } from './StageNotes';

interface StageSectionProps {
  route: Route;
  stage: Stage;
}

function StageHostels({ route, stage }: StageSectionProps) {
  const { t } = useTranslation('routes');
  const hostels = listStageHostels(route, stage);
  const countText =
    hostels.length > 0 ? t('stage.hostelCount', { count: hostels.length }) : undefined;
  return (
    <>
      <SectionHeader icon="bed" title={t('sections.hostels')} detail={countText} />
      {hostels.length === 0 && <Notice message={t('stage.noHostels')} />}
      <VillageHostelList routeId={route.id} hostels={hostels} originKm={stage.startKm} />
    </>
  );
}

/** Notes, forecast and hostels. Memoized, so that a drag on the profile does not render them. */
export const StageSections = memo(function StageSections({ route, stage }: StageSectionProps) {
  return (
    <>
      <StageNotes stage={stage} />
      <StageForecast route={route} stage={stage} />
      {!route.isCustom && <StageHostels route={route} stage={stage} />}
    </>
  );
});
