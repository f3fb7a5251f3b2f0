import { zodResolver } from '@hookform/resolvers/zod';
import { userSettingsSchema } from '@vieira/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Session } from '../../controllers/session/Session';
import { updateUserSettings } from '../../controllers/session/userSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { DisplayNameField } from '../Auth/AuthFields';
import { Button, Sheet, type SheetControl } from '../Common';

const formSchema = userSettingsSchema.pick({ displayName: true });

export function DisplayNameSheet({
  session,
  isOpen,
  onClose,
}: SheetControl & { session: Session }) {
  const { t } = useTranslation(['profile', 'common']);
  const displayName = useStore(session.userStore, (user) => user.displayName);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { displayName },
  });
  const submission = useAsyncAction(
    handleSubmit(async (changes) => {
      await updateUserSettings(session, changes);
      onClose();
    }),
  );

  function discardInput(): void {
    reset();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={discardInput}
      title={t('editName')}
      hasUnsavedInput={formState.isDirty}
    >
      <DisplayNameField control={control} name="displayName" onSubmitEditing={submission.run} />
      <Button label={t('common:save')} isBusy={submission.isRunning} onPress={submission.run} />
    </Sheet>
  );
}
