import { getFailureKind, getRefusalReason } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AUTH_REFUSAL_REASONS } from '../../services/auth/AuthService';
import { useAsyncAction } from '../useAsyncAction';

/** Runs a sign-in request and keeps its failure for display beside the form. */
export function useAuthAction(action: () => Promise<unknown>) {
  const { t } = useTranslation(['auth', 'common']);
  const [failure, setFailure] = useState<unknown>(null);
  const request = useAsyncAction(() => {
    setFailure(null);
    return action();
  }, setFailure);

  const reason = getRefusalReason(failure, AUTH_REFUSAL_REASONS);
  const message = reason ? t(`refusal.${reason}`) : t(`common:failure.${getFailureKind(failure)}`);
  return { ...request, failureMessage: failure === null ? null : message };
}
