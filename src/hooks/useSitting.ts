import { useEffect, useRef } from 'react';
import type { Attempt } from '../../core/records/attempt';
import { useAccount } from './useAccount';
import { useStoreOnShow } from './useStoreOnShow';

/** A running attempt. Once it has ended, it stays as last seen while its screen leaves. */
export function useSitting(attemptId: string): Attempt | undefined {
  const running = useStoreOnShow(useAccount().attempts.store, state =>
    state.running.find(({ id }) => id === attemptId),
  );
  const lastSeen = useRef(running);
  useEffect(() => {
    if (running) lastSeen.current = running;
  }, [running]);
  return running ?? lastSeen.current;
}
