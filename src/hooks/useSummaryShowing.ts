import { useEffect, useState } from 'react';
import type { Cancel } from '../services/deviceServices';
import { createShowing, type Showing } from '../store/showing';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

/** Longer than the step from an answer to Next. */
const REST_MS = 1500;

/** Whether a sitting's Summary is open. Closed, it catches up while the candidate reads. */
export function useSummaryShowing(): Showing {
  const { attempts } = useAccount();
  const { clock } = useRuntime().services;
  const [showing] = useState(() => createShowing(false));

  useEffect(() => {
    let cancelRest: Cancel | undefined;
    const stop = attempts.store.subscribe(() => {
      cancelRest?.();
      cancelRest = clock.schedule(showing.catchUp, REST_MS);
    });
    return () => {
      stop();
      cancelRest?.();
    };
  }, [attempts, clock, showing]);

  return showing;
}
