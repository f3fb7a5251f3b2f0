import { zodResolver } from '@hookform/resolvers/zod';
import { currentPasswordSchema, emailSchema } from '@vieira/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { signInWithPassword } from '../../controllers/session/passwordSignIn';
import { useAuthAction } from '../../hooks/auth/useAuthAction';
import { useRuntime } from '../../hooks/useRuntime';
import { Button, Card } from '../Common';
import { EmailField, PasswordField, SubmitButton } from './AuthFields';
import type { AuthFormProps, AuthMode } from './authMode';

const formSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function PasswordSignInForm({ initialEmail, onModeChange }: AuthFormProps) {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const submission = useAuthAction(handleSubmit((values) => signInWithPassword(runtime, values)));
  const switchMode = (mode: AuthMode) => onModeChange(mode, getValues('email'));

  return (
    <>
      <Card>
        <EmailField control={control} name="email" />
        <PasswordField control={control} name="password" onSubmitEditing={submission.run} />
        <SubmitButton label={t('signIn.action')} submission={submission} />
        <Button
          isCompact
          variant="text"
          label={t('reset.link')}
          onPress={() => switchMode('reset')}
        />
      </Card>
      <Button
        variant="tonal"
        icon="mail-outline"
        label={t('code.link')}
        onPress={() => switchMode('code')}
      />
      <Button
        variant="tonal"
        icon="person-add-outline"
        label={t('signUp.link')}
        onPress={() => switchMode('signUp')}
      />
    </>
  );
}
