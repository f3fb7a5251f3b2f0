import type { Toast } from '../controllers/runtime/Runtime';
import { showToast } from '../controllers/runtime/toasts';
import { useRuntime } from './useRuntime';

export function useToast(): (message: string, tone?: Toast['tone']) => void {
  const runtime = useRuntime();
  return (message, tone) => showToast(runtime, message, tone);
}
