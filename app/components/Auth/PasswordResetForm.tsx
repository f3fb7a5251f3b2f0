import { useTranslation } from 'react-i18next';
import { sendPasswordReset } from '../../controllers/session/passwordSignIn';
import { useEmailForm } from '../../hooks/auth/useEmailForm';
import { Card, Notice } from '../Common';
import { BackToSignInButton, EmailField, SubmitButton } from './AuthFields';
import type { AuthFormProps } from './authMode';

export function PasswordResetForm({ initialEmail, onModeChange }: AuthFormProps) {
  const { t } = useTranslation('auth');
  const { control, getValues, recipient, submission } = useEmailForm(
    initialEmail,
    sendPasswordReset,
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
      <BackToSignInButton onPress={() => onModeChange('signIn', getValues('email'))} />
    </>
  );
}
