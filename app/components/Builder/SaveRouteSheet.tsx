import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import {
  draftNameSchema,
  MAX_LOCATION_NAME_LENGTH,
  renameDraft,
  renameDraftStageEnd,
} from '@vieira/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { saveCustomRoute } from '../../controllers/customRoutes/customRoutes';
import type { Session } from '../../controllers/session/Session';
import type { RouteBuilder } from '../../hooks/builder/useRouteBuilder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecords } from '../../hooks/useRecords';
import { useRequireSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { Button, FormTextField, Notice, Sheet, type SheetControl } from '../Common';

const formSchema = z.object({
  name: draftNameSchema,
  startName: draftNameSchema,
  endName: draftNameSchema,
});

export function SaveRouteSheet({
  isOpen,
  onClose,
  builder,
}: SheetControl & { builder: RouteBuilder }) {
  const { t } = useTranslation('builder');
  const navigation = useNavigation();
  const requireSession = useRequireSession();
  const showToast = useToast();
  const { editor, draft, stages, defaultNames } = builder;
  const hasWalks = useRecords('walks').some(({ routeId }) => routeId === draft.routeId);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: draft.name,
      startName: draft.startName,
      endName: draft.waypoints.at(-1)?.stageEndName ?? '',
    },
  });

  const saving = useAsyncAction(async (session: Session) => {
    const routeId = await saveCustomRoute(session, editor.store.getState().draft, defaultNames);
    await editor.removeStoredDraft();
    navigation.dispatch(StackActions.popTo('RouteDetail', { routeId }));
    showToast(t('save.done'));
  }, builder.reportFailure);

  const submission = useAsyncAction(
    handleSubmit((values) => {
      const { endName, ...names } = values;
      builder.editDraft((current) =>
        renameDraftStageEnd(renameDraft(current, names), current.waypoints.length - 1, endName),
      );
      reset(values);
      requireSession(saving.run);
    }),
  );

  const fields = [
    { name: 'name', icon: 'trail-sign-outline', placeholder: defaultNames.routeName },
    { name: 'startName', icon: 'location-outline', placeholder: defaultNames.startName },
    {
      name: 'endName',
      icon: 'flag-outline',
      placeholder: defaultNames.getStageEndName(stages.length),
    },
  ] as const;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('save.title')}
      hasUnsavedInput={formState.isDirty}
    >
      {fields.map((field) => (
        <FormTextField
          key={field.name}
          {...field}
          control={control}
          label={t(`save.${field.name}`)}
          characterLimit={MAX_LOCATION_NAME_LENGTH}
        />
      ))}
      {hasWalks && <Notice message={t('save.walksKept')} />}
      <Button
        icon="checkmark"
        label={t('save.action')}
        isBusy={saving.isRunning}
        onPress={submission.run}
      />
    </Sheet>
  );
}
