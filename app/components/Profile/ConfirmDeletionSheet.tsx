import { zodResolver } from '@hookform/resolvers/zod';
import { currentPasswordSchema } from '@vieira/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { deleteAccount } from '../../controllers/profile/deleteAccount';
import { requestSignInCode } from '../../controllers/session/codeSignIn';
import type { Session } from '../../controllers/session/Session';
import { useAuthAction } from '../../hooks/auth/useAuthAction';
import { PasswordField, SubmitButton } from '../Auth/AuthFields';
import { CodeEntryForm } from '../Auth/CodeEntryForm';
import { AppText, SegmentedControl, Sheet, type SheetControl } from '../Common';

const passwordFormSchema = z.object({ password: currentPasswordSchema });

function PasswordConfirmation({ session }: { session: Session }) {
  const { t } = useTranslation('profile');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const deletion = useAuthAction(handleSubmit((credential) => deleteAccount(session, credential)));
  return (
    <>
      <PasswordField control={control} name="password" />
      <SubmitButton variant="danger" label={t('deletion.confirm')} submission={deletion} />
    </>
  );
}

function CodeConfirmation({ session }: { session: Session }) {
  const { t } = useTranslation(['profile', 'auth']);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const codeRequest = useAuthAction(async () => {
    await requestSignInCode(session.runtime, session.email);
    setIsCodeSent(true);
  });

  if (!isCodeSent) return <SubmitButton label={t('auth:code.send')} submission={codeRequest} />;
  return (
    <CodeEntryForm
      email={session.email}
      submitButton={{ variant: 'danger', label: t('deletion.confirm') }}
      onSubmit={(code) => deleteAccount(session, { code })}
    />
  );
}

export function ConfirmDeletionSheet({ session, ...control }: SheetControl & { session: Session }) {
  const { t } = useTranslation(['profile', 'auth']);
  const [method, setMethod] = useState<'password' | 'code'>('password');
  const Confirmation = method === 'password' ? PasswordConfirmation : CodeConfirmation;
  return (
    <Sheet {...control} title={t('deletion.confirmTitle')}>
      <AppText color="textMuted">{t('deletion.confirmMessage')}</AppText>
      <SegmentedControl
        segments={[
          { value: 'password', label: t('auth:fields.password') },
          { value: 'code', label: t('deletion.emailedCode') },
        ]}
        selectedValue={method}
        onChange={setMethod}
      />
      <Confirmation session={session} />
    </Sheet>
  );
}
