import { zodResolver } from '@hookform/resolvers/zod';
import {
  draftNameSchema,
  endDraftStage,
  listDraftStages,
  MAX_LOCATION_NAME_LENGTH,
  mergeDraftStages,
  renameDraftStageEnd,
} from '@vieira/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { RouteBuilder } from '../../hooks/builder/useRouteBuilder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { Button, FormTextField, Sheet, type SheetControl } from '../Common';

const formSchema = z.object({ endName: draftNameSchema });

interface StageSheetProps extends SheetControl {
  builder: RouteBuilder;
  waypointIndex: number;
}

/** Ends a stage at a waypoint, if none ends there yet, and names it. */
export function StageSheet({ isOpen, onClose, builder, waypointIndex }: StageSheetProps) {
  const { t } = useTranslation(['builder', 'common']);
  const { formatKm } = useFormatter();
  const { draft, defaultNames, editDraft } = builder;
  const waypoint = draft.waypoints[waypointIndex];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { endName: waypoint?.stageEndName ?? '' },
  });
  const submission = useAsyncAction(
    handleSubmit(({ endName }) => {
      editDraft((current) =>
        renameDraftStageEnd(endDraftStage(current, waypointIndex), waypointIndex, endName),
      );
      onClose();
    }),
  );

  function mergeStages(): void {
    editDraft((current) => mergeDraftStages(current, waypointIndex));
    onClose();
  }

  const stages = waypoint ? listDraftStages(endDraftStage(draft, waypointIndex), defaultNames) : [];
  const stage = stages.find(({ endWaypointIndex }) => endWaypointIndex === waypointIndex);
  if (!stage) return null;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('common:stageTitle', { order: stage.order })}
      subtitle={t('stage.detail', { distance: formatKm(stage.km), start: stage.startName })}
      hasUnsavedInput={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="endName"
        icon="flag-outline"
        label={t('stage.endName')}
        placeholder={defaultNames.getStageEndName(stage.order)}
        characterLimit={MAX_LOCATION_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submission.run()}
      />
      <Button label={t('common:done')} onPress={submission.run} />
      {waypoint?.isStageEnd && stage.order < stages.length && (
        <Button variant="text" icon="git-merge" label={t('stage.merge')} onPress={mergeStages} />
      )}
    </Sheet>
  );
}
