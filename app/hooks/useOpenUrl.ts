import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useRuntime';

/** Returns a function that opens a URL in another app and shows a failure as a toast. */
export function useOpenUrl(): (url: string) => void {
  return useAsyncAction(useServices().device.openUrl).run;
}
