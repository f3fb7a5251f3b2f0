import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, type SignInGrant } from '@vieira/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  redeemSignInCode,
  requestSignInCode,
  signInWithGrant,
} from '../../controllers/profile/codeSignIn';
import { useAuthAction } from '../../hooks/auth/useAuthAction';
import { useRuntime } from '../../hooks/useRuntime';
import { Button, Card } from '../Common';
import { EmailField, SubmitButton } from './AuthFields';
import type { AuthFormProps } from './authMode';
import { CodeEntryForm } from './CodeEntryForm';
import { NewAccountForm, RevokedAccessForm } from './GrantForms';

const formSchema = z.object({ email: emailSchema });

export function CodeSignInForm({ initialEmail, onModeChange }: AuthFormProps) {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const [recipient, setRecipient] = useState<string | null>(null);
  const [grant, setGrant] = useState<SignInGrant | null>(null);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useAuthAction(
    handleSubmit(async ({ email }) => {
      await requestSignInCode(runtime, email);
      setRecipient(email);
    }),
  );

  async function submitCode(email: string, code: string): Promise<void> {
    const currentGrant = grant ?? (await redeemSignInCode(runtime, email, code));
    setGrant(currentGrant);
    const hasAnotherStep = currentGrant.isNewAccount || currentGrant.wasAccessRevoked;
    if (!hasAnotherStep) await signInWithGrant(runtime, currentGrant);
  }

  if (grant?.isNewAccount) return <NewAccountForm grant={grant} />;
  if (grant?.wasAccessRevoked) return <RevokedAccessForm grant={grant} />;
  return (
    <>
      <Card>
        {recipient === null ? (
          <>
            <EmailField control={control} name="email" onSubmitEditing={codeRequest.run} />
            <SubmitButton label={t('code.send')} submission={codeRequest} />
          </>
        ) : (
          <CodeEntryForm
            email={recipient}
            submitButton={{ label: t('signIn.action') }}
            onSubmit={(code) => submitCode(recipient, code)}
          />
        )}
      </Card>
      <Button
        variant="text"
        label={t('signIn.link')}
        onPress={() => onModeChange('signIn', getValues('email'))}
      />
    </>
  );
}
