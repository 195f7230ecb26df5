import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '../store/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside App');
  return runtime;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().presence.store, state => state.online);
}
