import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@vieira/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { sendPasswordReset } from '../../controllers/session/passwordSignIn';
import { useAuthAction } from '../../hooks/auth/useAuthAction';
import { useRuntime } from '../../hooks/useRuntime';
import { Button, Card, Notice } from '../Common';
import { EmailField, SubmitButton } from './AuthFields';
import type { AuthFormProps } from './authMode';

const formSchema = z.object({ email: emailSchema });

export function PasswordResetForm({ initialEmail, onModeChange }: AuthFormProps) {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submission = useAuthAction(
    handleSubmit(async ({ email }) => {
      setRecipient(null);
      await sendPasswordReset(runtime, email);
      setRecipient(email);
    }),
  );

  return (
    <>
      <Card>
        <EmailField control={control} name="email" onSubmitEditing={submission.run} />
        {recipient !== null && (
          <Notice tone="success" icon="mail" message={t('reset.sent', { email: recipient })} />
        )}
        <SubmitButton label={t('reset.action')} submission={submission} />
      </Card>
      <Button
        variant="text"
        label={t('signIn.link')}
        onPress={() => onModeChange('signIn', getValues('email'))}
      />
    </>
  );
}
