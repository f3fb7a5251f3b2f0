import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsOnScreen(): boolean {
  const isForeground = useStore(useRuntime().deviceStore, (state) => state.isForeground);
  return useIsFocused() && isForeground;
}
