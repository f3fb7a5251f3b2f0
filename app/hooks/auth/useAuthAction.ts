import {
  DELETION_REFUSAL_REASONS,
  getRefusalReason,
  SIGN_IN_CODE_REFUSAL_REASONS,
} from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { AUTH_REFUSAL_REASONS } from '../../services/auth/AuthService';
import { useFormAction } from '../useFormAction';

const REFUSAL_REASONS = [
  ...AUTH_REFUSAL_REASONS,
  ...SIGN_IN_CODE_REFUSAL_REASONS,
  ...DELETION_REFUSAL_REASONS,
];

/** Runs a sign-in request and keeps its failure for display beside the form. */
export function useAuthAction(action: () => Promise<unknown>) {
  const { t } = useTranslation('auth');
  return useFormAction(action, (error) => {
    const reason = getRefusalReason(error, REFUSAL_REASONS);
    return reason && t(`refusal.${reason}`);
  });
}
