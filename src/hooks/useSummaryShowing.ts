import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cancel } from '../services/deviceServices';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';
import type { Showing } from './useStoreOnShow';

/** Longer than the step from an answer to Next. */
const REST_MS = 1500;

/** Whether a sitting's Summary is open. Closed, it catches up while the candidate reads. */
export function useSummaryShowing(): StoreApi<Showing> {
  const { attempts } = useAccount();
  const { clock } = useRuntime().services;
  const [showing] = useState(() => createStore<Showing>(() => 'hidden'));

  useEffect(() => {
    let cancelRest: Cancel | undefined;
    const unlessShown = (next: Showing): void =>
      showing.setState(now => (now === 'shown' ? now : next));
    const stop = attempts.store.subscribe(() => {
      unlessShown('hidden');
      cancelRest?.();
      cancelRest = clock.schedule(() => unlessShown('resting'), REST_MS);
    });
    return () => {
      stop();
      cancelRest?.();
    };
  }, [attempts, clock, showing]);

  return showing;
}
