import { getFailureKind } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from './useAsyncAction';

/**
 * Runs `action` and keeps its failure for display beside a form. `describeRefusal` returns null for
 * an error that has no message of its own.
 */
export function useFormAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  describeRefusal: (error: unknown) => string | null,
) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<unknown>(null);
  const clearFailure = () => setFailure(null);
  const request = useAsyncAction((...parameters: Parameters) => {
    clearFailure();
    return action(...parameters);
  }, setFailure);

  const failureMessage =
    failure === null ? null : (describeRefusal(failure) ?? t(`failure.${getFailureKind(failure)}`));
  return { ...request, failureMessage, clearFailure };
}
