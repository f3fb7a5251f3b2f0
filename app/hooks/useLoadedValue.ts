import { useEffect, useEffectEvent, useState } from 'react';
import { runInBackground } from '../controllers/runtime/toasts';
import { useRuntime } from './useRuntime';

/** Calls `loadValue` once on mount. Returns null until it resolves; a failure is shown as a toast. */
export function useLoadedValue<Value extends object>(
  loadValue: () => Promise<Value>,
): Value | null {
  const runtime = useRuntime();
  const [value, setValue] = useState<Value | null>(null);
  const startLoading = useEffectEvent(() => runInBackground(runtime, loadValue().then(setValue)));
  useEffect(() => startLoading(), []);
  return value;
}
