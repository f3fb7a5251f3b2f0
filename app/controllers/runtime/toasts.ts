import { getFailureKind } from '@vieira/core';
import type { Runtime, Toast } from './Runtime';

export function showToast(
  runtime: Runtime,
  message: string,
  tone: Toast['tone'] = 'success',
): void {
  runtime.toastStore.setState({ toast: { message, tone } });
}

export function showFailure(runtime: Runtime, error: unknown): void {
  showToast(runtime, runtime.i18n.t(`failure.${getFailureKind(error)}`), 'danger');
}

/** Runs `task` and shows its failure as a toast instead of rejecting. */
export async function reportFailures(runtime: Runtime, task: () => unknown): Promise<void> {
  try {
    await task();
  } catch (error) {
    showFailure(runtime, error);
  }
}

/** Lets `work` finish unawaited. Its failure is shown as a toast. */
export function runInBackground(runtime: Runtime, work: Promise<unknown>): void {
  void reportFailures(runtime, () => work);
}
