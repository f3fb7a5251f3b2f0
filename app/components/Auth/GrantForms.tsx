import { zodResolver } from '@hookform/resolvers/zod';
import { userSettingsSchema, type SignInGrant } from '@vieira/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInWithGrant } from '../../controllers/session/codeSignIn';
import { useAuthAction } from '../../hooks/auth/useAuthAction';
import { useRuntime } from '../../hooks/useRuntime';
import { Card, Notice } from '../Common';
import { DisplayNameField, SubmitButton } from './AuthFields';
import { LegalConsent } from './LegalConsent';

const formSchema = userSettingsSchema.pick({ displayName: true });

export function NewAccountForm({ grant }: { grant: SignInGrant }) {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '' },
  });
  const submission = useAuthAction(
    handleSubmit(({ displayName }) => signInWithGrant(runtime, grant, displayName)),
  );

  return (
    <Card>
      <Notice tone="success" icon="checkmark-circle" message={t('code.confirmed')} />
      <DisplayNameField control={control} name="displayName" onSubmitEditing={submission.run} />
      <SubmitButton label={t('signUp.action')} submission={submission} />
      <LegalConsent />
    </Card>
  );
}

export function RevokedAccessForm({ grant }: { grant: SignInGrant }) {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const submission = useAuthAction(() => signInWithGrant(runtime, grant));
  return (
    <Card>
      <Notice
        icon="shield-checkmark"
        title={t('code.revokedTitle')}
        message={t('code.revokedMessage')}
      />
      <SubmitButton label={t('code.continue')} submission={submission} />
    </Card>
  );
}
