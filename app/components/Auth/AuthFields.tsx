import { MAX_DISPLAY_NAME_LENGTH } from '@vieira/core';
import { useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { useAuthAction } from '../../hooks/auth/useAuthAction';
import { Button, FormTextField, IconButton, Notice, type ButtonProps } from '../Common';

interface AuthFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing?: () => void;
}

export function DisplayNameField<Values extends FieldValues>(props: AuthFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...props}
      label={t('fields.displayName')}
      hint={t('fields.displayNameHint')}
      icon="person-outline"
      autoComplete="given-name"
      characterLimit={MAX_DISPLAY_NAME_LENGTH}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: AuthFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...props}
      label={t('fields.email')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: AuthFieldProps<Values> & { isNew?: boolean }) {
  const { t } = useTranslation(['auth', 'common']);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...fieldProps}
      label={t('fields.password')}
      hint={isNew ? t('common:validation.weakPassword') : undefined}
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      trailing={
        <IconButton
          tone="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'isCompact'> {
  submission: ReturnType<typeof useAuthAction>;
}

export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {submission.failureMessage !== null && (
        <Notice tone="danger" message={submission.failureMessage} />
      )}
      <Button {...buttonProps} isBusy={submission.isRunning} onPress={submission.run} />
    </>
  );
}

export function BackToSignInButton({ onPress }: Pick<ButtonProps, 'onPress'>) {
  const { t } = useTranslation('auth');
  return <Button variant="text" label={t('signIn.link')} onPress={onPress} />;
}
