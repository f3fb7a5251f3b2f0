import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, emailSchema, newPasswordSchema } from '@vieira/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { createAccount } from '../../controllers/session/passwordSignIn';
import { useAuthAction } from '../../hooks/auth/useAuthAction';
import { useRuntime } from '../../hooks/useRuntime';
import { Card } from '../Common';
import {
  BackToSignInButton,
  DisplayNameField,
  EmailField,
  PasswordField,
  SubmitButton,
} from './AuthFields';
import type { AuthFormProps } from './authMode';
import { LegalConsent } from './LegalConsent';

const formSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpForm({ initialEmail, onModeChange }: AuthFormProps) {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: initialEmail, password: '' },
  });
  const submission = useAuthAction(handleSubmit((values) => createAccount(runtime, values)));

  return (
    <>
      <Card>
        <DisplayNameField control={control} name="displayName" />
        <EmailField control={control} name="email" />
        <PasswordField isNew control={control} name="password" onSubmitEditing={submission.run} />
        <SubmitButton label={t('signUp.action')} submission={submission} />
        <LegalConsent />
      </Card>
      <BackToSignInButton onPress={() => onModeChange('signIn', getValues('email'))} />
    </>
  );
}
