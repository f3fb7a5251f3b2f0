import { useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { useAuthAction } from '../../hooks/auth/useAuthAction';
import { Button, FormTextField, IconButton, Notice } from '../Common';

interface AuthFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing?: () => void;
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

interface SubmitButtonProps {
  label: string;
  submission: ReturnType<typeof useAuthAction>;
}

export function SubmitButton({ label, submission }: SubmitButtonProps) {
  return (
    <>
      {submission.failureMessage !== null && (
        <Notice tone="danger" message={submission.failureMessage} />
      )}
      <Button label={label} isBusy={submission.isRunning} onPress={submission.run} />
    </>
  );
}
