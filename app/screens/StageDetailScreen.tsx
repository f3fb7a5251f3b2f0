import { useNavigation } from '@react-navigation/native';
import type { Route, Stage } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Column,
  HeroScreen,
  IconButton,
  MissingContentScreen,
  Row,
  StatRow,
} from '../components/Common';
import { RouteAccessGuard } from '../components/Routes/RouteAccessGuard';
import { StageMap } from '../components/Routes/StageMap';
import { StageProfile } from '../components/Routes/StageProfile';
import { StageSections } from '../components/Routes/StageSections';
import { useStageStats } from '../hooks/routes/useStageStats';
import { useRouteWalkAction } from '../hooks/walk/useRouteWalkAction';
import type { ScreenProps } from '../navigation/types';

const MAP_HEIGHT = 264;

function StageFooter({ route, stage }: { route: Route; stage: Stage }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation<ScreenProps<'StageDetail'>['navigation']>();
  const walkAction = useRouteWalkAction(t('stage.startHere'), {
    routeId: route.id,
    stageId: stage.id,
  });
  const previousStage = route.stages.find(({ order }) => order === stage.order - 1);
  const nextStage = route.stages.find(({ order }) => order === stage.order + 1);
  return (
    <Row fill>
      <IconButton
        icon="chevron-back"
        label={t('stage.previous')}
        isDisabled={!previousStage}
        onPress={() => navigation.setParams({ stageId: previousStage?.id })}
      />
      <Button grow icon="walk" {...walkAction} />
      <IconButton
        icon="chevron-forward"
        label={t('stage.next')}
        isDisabled={!nextStage}
        onPress={() => navigation.setParams({ stageId: nextStage?.id })}
      />
    </Row>
  );
}

function StageDetail({ route, stage }: { route: Route; stage: Stage }) {
  const { t } = useTranslation(['routes', 'common']);
  const stats = useStageStats(stage).map(({ prefix, value, name }) => ({
    value,
    label: prefix + name,
  }));
  const [cursor, setCursor] = useState<{ stageId: string; kmAlong: number } | null>(null);
  const cursorKm = cursor?.stageId === stage.id ? cursor.kmAlong : null;
  const title = t('common:fromTo', { from: stage.startName, to: stage.endName });
  return (
    <HeroScreen
      heroKind="map"
      heroHeight={MAP_HEIGHT}
      hero={<StageMap route={route} stage={stage} cursorKm={cursorKm} />}
      title={t('stage.numberedName', { order: stage.order, name: stage.endName })}
      footer={<StageFooter route={route} stage={stage} />}
    >
      <Column gap="none">
        <AppText variant="label" color="primaryText">
          {t('stage.position', { order: stage.order, total: route.stageCount })}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </Column>
      <Card>
        <StatRow stats={stats} />
        <StageProfile
          line={route.line}
          stage={stage}
          cursorKm={cursorKm}
          onCursorChange={(kmAlong) => setCursor({ stageId: stage.id, kmAlong })}
        />
      </Card>
      <StageSections key={stage.id} route={route} stage={stage} />
    </HeroScreen>
  );
}

export function StageDetailScreen({ route: { params } }: ScreenProps<'StageDetail'>) {
  function renderStage(route: Route) {
    const stage = route.stages.find(({ id }) => id === params.stageId);
    return stage ? <StageDetail route={route} stage={stage} /> : <MissingContentScreen />;
  }
  return <RouteAccessGuard routeId={params.routeId} renderContent={renderStage} />;
}
