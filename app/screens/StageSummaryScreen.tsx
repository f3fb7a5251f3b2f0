import type { StageLog } from '@vieira/core';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Column,
  HeroScreen,
  Icon,
  ListCard,
  ListRow,
  MissingContentScreen,
  Notice,
  Pill,
  Row,
  SyncStatusPill,
} from '../components/Common';
import { RouteCover } from '../components/Covers/RouteCover';
import { EditOvernightStopSheet } from '../components/Walk/EditOvernightStopSheet';
import { HealthStatus } from '../components/Walk/HealthStatus';
import { StageTotals } from '../components/Walk/StageTotals';
import { StageTrackMap } from '../components/Walk/StageTrackMap';
import { WalkProgress } from '../components/Walk/WalkProgress';
import { useDayTitle } from '../hooks/useDayTitle';
import { useFormatter } from '../hooks/useFormatter';
import { useRecord, useWalkRecords } from '../hooks/useRecords';
import type { ScreenProps } from '../navigation/types';

function SummaryHeading({ stageLog }: { stageLog: StageLog }) {
  const { t } = useTranslation(['walk', 'common']);
  const { formatDate } = useFormatter();
  const dayTitle = useDayTitle(stageLog.walkId, stageLog.date);
  return (
    <Column gap="xs">
      <Row wrap>
        <Pill tone="success" icon="checkmark-circle" label={t('summary.title')} />
        <SyncStatusPill collection="stageLogs" id={stageLog.id} />
      </Row>
      <AppText role="heading" variant="title">
        {t('common:fromTo', { from: stageLog.startName, to: stageLog.endName })}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {`${dayTitle} · ${formatDate(stageLog.date, 'long')}`}
      </AppText>
    </Column>
  );
}

export function StageSummaryScreen({ route: { params }, navigation }: ScreenProps<'StageSummary'>) {
  const { t } = useTranslation('walk');
  const stageLog = useRecord('stageLogs', params.stageLogId);
  const walk = useRecord('walks', stageLog?.walkId);
  const stageLogs = useWalkRecords('stageLogs', walk?.id);
  const [isEditing, setIsEditing] = useState(false);
  if (!stageLog || !walk) return <MissingContentScreen />;

  const { walkId, date } = stageLog;
  const hasTrack = stageLog.track !== '';
  const logsToDate = stageLogs.filter(({ endedAt }) => endedAt <= stageLog.endedAt);
  const isFinalStage = walk.status === 'finished' && logsToDate.length === stageLogs.length;

  // `popTo` returns to a journal that is already open, and otherwise replaces this screen.
  const footer = (
    <>
      <Button
        grow
        variant="tonal"
        icon="create-outline"
        label={t('summary.write')}
        onPress={() => navigation.navigate('EntryEditor', { walkId, date })}
      />
      <Button
        grow
        label={isFinalStage ? t('finish.openRecap') : t('active.openJournal')}
        onPress={() => navigation.popTo(isFinalStage ? 'Recap' : 'WalkJournal', { walkId })}
      />
    </>
  );

  return (
    <HeroScreen
      title={stageLog.endName}
      heroKind={hasTrack ? 'map' : 'image'}
      heroHeight={210}
      hero={
        hasTrack ? (
          <StageTrackMap stageLog={stageLog} />
        ) : (
          <RouteCover routeId={walk.routeId} variant="hero" />
        )
      }
      footer={footer}
    >
      <SummaryHeading stageLog={stageLog} />
      {!hasTrack && <Notice tone="warning" message={t('summary.noTrack')} />}
      <StageTotals stageLog={stageLog} />
      <ListCard>
        <ListRow
          icon="moon"
          title={stageLog.overnightPlace}
          subtitle={t('overnight.label')}
          trailing={<Icon name="pencil" size={18} color="textMuted" />}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      <Card>
        <WalkProgress
          walk={walk}
          kmAlong={stageLog.endKm}
          walkedKm={sumBy(logsToDate, ({ km }) => km)}
        />
      </Card>
      <HealthStatus stageLog={stageLog} />
      <EditOvernightStopSheet
        stageLog={stageLog}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </HeroScreen>
  );
}
