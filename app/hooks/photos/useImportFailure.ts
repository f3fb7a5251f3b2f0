import { useState } from 'react';
import { getImportFailure, type ImportFailure } from '../../controllers/photos/importFailure';
import { showFailure } from '../../controllers/runtime/toasts';
import { useRuntime } from '../useRuntime';

/** Holds the failure for an `ImportFailureNotice`. `handleError` shows other errors as a toast. */
export function useImportFailure() {
  const runtime = useRuntime();
  const [failure, setFailure] = useState<ImportFailure | null>(null);

  function handleError(error: unknown): void {
    const importFailure = getImportFailure(error);
    setFailure(importFailure);
    if (!importFailure) showFailure(runtime, error);
  }

  return { failure, setFailure, handleError };
}
