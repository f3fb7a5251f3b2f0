import { StackActions, useNavigation } from '@react-navigation/native';
import {
  getStageDurationMs,
  isAtDestination,
  listOvernightStops,
  locateStageEnd,
  SECOND_MS,
  type OpenStage,
  type WalkDay,
} from '@vieira/core';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { endStage } from '../../controllers/walk/walkLifecycle';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { Button, Column, Notice, type SheetControl } from '../Common';
import { OvernightStopSheet, type OvernightStopForm } from './OvernightStopSheet';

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
  const position = { walk, route, kmAlong, date: stage.date };
  // A stop that moves the day's end can finish the walk, so it is never preselected.
  const defaultStop = listOvernightStops(position).find(
    ({ name }) => locateStageEnd(position, name).kmAlong === kmAlong,
  );

  async function saveStage(overnightPlace: string, finishesWalk = false): Promise<void> {
    const end = locateStageEnd(position, overnightPlace);
    const endName = finishesWalk ? walk.endName : end.name;
    await endStage(session, walk.id, { overnightPlace, endName, endKm: end.kmAlong, finishesWalk });
    navigation.dispatch(StackActions.replace('StageSummary', { stageLogId: stage.id }));
  }

  function renderActions({ overnightPlace, isSubmitting, submitForm }: OvernightStopForm) {
    const submitProps = { icon: 'checkmark', isBusy: isSubmitting } as const;
    const submitStage = () => submitForm(saveStage);
    if (!isAtDestination(walk, locateStageEnd(position, overnightPlace).kmAlong)) {
      return <Button {...submitProps} label={t('endStage.save')} onPress={submitStage} />;
    }
    return (
      <>
        <Notice
          tone="success"
          icon="trophy"
          title={t('active.arrived', { place: walk.endName })}
          message={t('endStage.finishes')}
        />
        <Column gap="xs">
          <Button
            {...submitProps}
            label={t('endStage.saveAndFinish')}
            onPress={() => submitForm((place) => saveStage(place, true))}
          />
          <Button
            isCompact
            variant="text"
            label={t('endStage.saveWithoutFinishing')}
            onPress={submitStage}
          />
        </Column>
      </>
    );
  }

  return (
    <OvernightStopSheet
      {...sheetControl}
      title={t('endStage.title')}
      subtitle={`${formatKm(stage.distanceKm)} · ${formatDuration(getStageDurationMs(stage, now))}`}
      position={position}
      initialPlace={defaultStop?.name ?? ''}
      renderActions={renderActions}
    />
  );
}
