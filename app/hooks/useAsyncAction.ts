import { useRef, useState } from 'react';
import { showFailure } from '../controllers/runtime/toasts';
import { useRuntime } from './useRuntime';

interface AsyncAction<Parameters extends unknown[]> {
  /** Ignored while the previous call is running, so that a double tap acts once. */
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
}

/** Adapts an async function to a button. Without `onFailure`, a failure is shown as a toast. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
  onFailure?: (error: unknown) => void,
): AsyncAction<Parameters> {
  const runtime = useRuntime();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      if (onFailure) onFailure(error);
      else showFailure(runtime, error);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run: (...parameters) => void runAction(parameters), isRunning };
}
