import {
  DELETION_REFUSAL_REASONS,
  getFailureKind,
  getRefusalReason,
  SIGN_IN_CODE_REFUSAL_REASONS,
} from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AUTH_REFUSAL_REASONS } from '../../services/auth/AuthService';
import { useAsyncAction } from '../useAsyncAction';

const REFUSAL_REASONS = [
  ...AUTH_REFUSAL_REASONS,
  ...SIGN_IN_CODE_REFUSAL_REASONS,
  ...DELETION_REFUSAL_REASONS,
];

/** Runs a sign-in request and keeps its failure for display beside the form. */
export function useAuthAction(action: () => Promise<unknown>) {
  const { t } = useTranslation(['auth', 'common']);
  const [failure, setFailure] = useState<unknown>(null);
  const clearFailure = () => setFailure(null);
  const request = useAsyncAction(() => {
    clearFailure();
    return action();
  }, setFailure);

  const reason = getRefusalReason(failure, REFUSAL_REASONS);
  const message = reason ? t(`refusal.${reason}`) : t(`common:failure.${getFailureKind(failure)}`);
  return { ...request, clearFailure, failureMessage: failure === null ? null : message };
}
