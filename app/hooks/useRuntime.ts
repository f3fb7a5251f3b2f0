import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '../controllers/runtime/Runtime';
import type { Services } from '../services/Services';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().deviceStore, (state) => state.isOnline);
}
