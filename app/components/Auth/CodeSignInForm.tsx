import type { SignInGrant } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  redeemSignInCode,
  requestSignInCode,
  signInWithGrant,
} from '../../controllers/session/codeSignIn';
import { useEmailForm } from '../../hooks/auth/useEmailForm';
import { useRuntime } from '../../hooks/useRuntime';
import { Card, Notice } from '../Common';
import { BackToSignInButton, EmailField, SubmitButton } from './AuthFields';
import type { AuthFormProps } from './authMode';
import { CodeEntryForm } from './CodeEntryForm';
import { NewAccountForm, RevokedAccessForm } from './GrantForms';

export function CodeSignInForm({ initialEmail, onModeChange }: AuthFormProps) {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const [grant, setGrant] = useState<SignInGrant | null>(null);
  const { control, getValues, recipient, submission } = useEmailForm(
    initialEmail,
    requestSignInCode,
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
            <EmailField control={control} name="email" onSubmitEditing={submission.run} />
            <Notice
              tone="warning"
              icon="key"
              title={t('code.passwordTitle')}
              message={t('code.passwordWarning')}
              action={{
                label: t('code.resetInstead'),
                onPress: () => onModeChange('reset', getValues('email')),
              }}
            />
            <SubmitButton label={t('code.send')} submission={submission} />
          </>
        ) : (
          <CodeEntryForm
            email={recipient}
            submitButton={{ label: t('signIn.action') }}
            onSubmit={(code) => submitCode(recipient, code)}
          />
        )}
      </Card>
      <BackToSignInButton onPress={() => onModeChange('signIn', getValues('email'))} />
    </>
  );
}
