import { zodResolver } from '@hookform/resolvers/zod';
import { SIGN_IN_CODE_LIFETIME_MINUTES, signInCodeSchema } from '@vieira/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { FONTS, TEXT_VARIANTS } from '../../constants/theme';
import { requestSignInCode } from '../../controllers/session/codeSignIn';
import { useAuthAction } from '../../hooks/auth/useAuthAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { FormTextField, Notice, type ButtonProps } from '../Common';
import { SubmitButton } from './AuthFields';

const formSchema = z.object({ code: signInCodeSchema });

interface CodeEntryFormProps {
  /** The address to which a code has been sent. */
  email: string;
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  onSubmit: (code: string) => Promise<void>;
}

export function CodeEntryForm({ email, submitButton, onSubmit }: CodeEntryFormProps) {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const showToast = useToast();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const submission = useAuthAction(handleSubmit(({ code }) => onSubmit(code)));
  const resend = useAuthAction(async () => {
    submission.clearFailure();
    await requestSignInCode(runtime, email);
    reset();
    showToast(t('code.resent'));
  });

  return (
    <>
      <Notice
        icon="mail"
        message={t('code.sent', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('fields.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.run}
        style={styles.code}
      />
      <SubmitButton {...submitButton} submission={submission} />
      <SubmitButton isCompact variant="text" label={t('code.resend')} submission={resend} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONTS.bold,
    fontSize: TEXT_VARIANTS.title.fontSize,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
