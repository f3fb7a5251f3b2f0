import { zodResolver } from '@hookform/resolvers/zod';
import { followInviteSchema, MAX_INVITE_LABEL_LENGTH, type FollowLink } from '@vieira/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { useFollowLinkIssuer } from '../../hooks/followers/useFollowLinkIssuer';
import { useIsOnline } from '../../hooks/useRuntime';
import { Button, FormTextField, Notice, Sheet, type SheetControl } from '../Common';

const formSchema = followInviteSchema.pick({ label: true });

interface CreateInviteSheetProps extends SheetControl {
  session: Session;
  walkId: string;
  onIssued: (link: FollowLink) => void;
}

export function CreateInviteSheet(props: CreateInviteSheetProps) {
  const { session, walkId, isOpen, onClose, onIssued } = props;
  const { t } = useTranslation('followers');
  const isOnline = useIsOnline();
  // A retry reuses the id, so a request that timed out cannot leave a second invite.
  const [inviteId, setInviteId] = useState(session.services.createId);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: '' },
  });
  const issuer = useFollowLinkIssuer(session, (link) => {
    closeSheet();
    onIssued(link);
  });
  const submitForm = handleSubmit(({ label }) => issuer.run({ id: inviteId, walkId, label }));

  function closeSheet(): void {
    reset();
    setInviteId(session.services.createId());
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => {
        issuer.clearFailure();
        closeSheet();
      }}
      title={t('create.action')}
      subtitle={t('create.subtitle')}
      hasUnsavedInput={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('create.label')}
        placeholder={t('create.placeholder')}
        hint={t('create.hint')}
        icon="person-outline"
        characterLimit={MAX_INVITE_LABEL_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('offline')} />}
      {isOnline && issuer.failureMessage !== null && (
        <Notice tone="danger" message={issuer.failureMessage} />
      )}
      <Button
        label={t('create.submit')}
        icon="link"
        isBusy={issuer.isRunning}
        isDisabled={!isOnline}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
