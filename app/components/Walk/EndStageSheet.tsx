import { StackActions, useNavigation } from '@react-navigation/native';
import {
  getLocalDate,
  getStageDurationMs,
  isAtDestination,
  listOvernightStops,
  SECOND_MS,
  selectEndName,
  type OpenStage,
  type WalkDay,
} from '@vieira/core';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { endStage } from '../../controllers/walk/walkLifecycle';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { Notice, type SheetControl } from '../Common';
import { OvernightStopSheet } from './OvernightStopSheet';

interface EndStageSheetProps extends SheetControl {
  session: Session;
  day: WalkDay;
  stage: OpenStage;
}

export function EndStageSheet({ session, day, stage, ...sheetControl }: EndStageSheetProps) {
  const { walk, route, kmAlong } = day;
  const { t } = useTranslation('walk');
  const { formatKm, formatDuration } = useFormatter();
  const navigation = useNavigation();
  const now = useNow(sheetControl.isOpen ? SECOND_MS : undefined);
  const stops = listOvernightStops(route, kmAlong, getLocalDate(now));
  const finishesWalk = isAtDestination(walk, kmAlong);

  async function saveStage(overnightPlace: string): Promise<void> {
    const endName = finishesWalk ? walk.endName : selectEndName(stops, overnightPlace);
    await endStage(session, walk.id, { overnightPlace, endName, finishesWalk });
    navigation.dispatch(StackActions.replace('StageSummary', { stageLogId: stage.id }));
  }

  return (
    <OvernightStopSheet
      {...sheetControl}
      title={t('endStage.title')}
      subtitle={`${formatKm(stage.distanceKm)} · ${formatDuration(getStageDurationMs(stage, now))}`}
      stops={stops}
      kmAlong={kmAlong}
      initialPlace={stops[0]?.name ?? ''}
      submitLabel={finishesWalk ? t('endStage.saveAndFinish') : t('endStage.save')}
      onSubmit={saveStage}
    >
      {finishesWalk && (
        <Notice
          tone="success"
          icon="trophy"
          title={t('active.arrived', { place: walk.endName })}
          message={t('endStage.finishes')}
        />
      )}
    </OvernightStopSheet>
  );
}
