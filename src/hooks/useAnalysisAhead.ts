import { startTransition, useEffect, useState } from 'react';
import { breakdownOf } from '../../core/analysis/breakdown';
import { inBatches } from '../../core/inBatches';
import { inTurns, type Turn } from '../store/inTurns';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

/** Few enough that a tap never waits for them. */
const ATTEMPTS_PER_TURN = 10;

/** Goes through the history a slice at a time, so that no screen has to as it opens. True once it has. */
export function useAnalysisAhead(): boolean {
  const { attempts, index, statsReplay } = useAccount();
  const { clock } = useRuntime().services;
  const [isAnalysed, setAnalysed] = useState(false);

  useEffect(() => {
    async function analyse(turn: Turn): Promise<void> {
      const { history } = attempts.store.getState();
      const { entries } = index.store.getState();
      if (history.length === 0 || entries.size === 0) return;
      for (const slice of inBatches(history, ATTEMPTS_PER_TURN)) {
        await turn();
        slice.forEach(attempt => breakdownOf(attempt, entries));
        statsReplay.advance(history, entries, slice.length);
      }
      startTransition(() => setAnalysed(true));
    }

    let cancel = inTurns(clock, analyse);
    function restart(): void {
      cancel();
      cancel = inTurns(clock, analyse);
    }
    const stops = [
      attempts.store.subscribe(
        (now, before) => now.history !== before.history && restart(),
      ),
      index.store.subscribe(
        (now, before) => now.entries !== before.entries && restart(),
      ),
    ];
    return () => [...stops, cancel].forEach(stop => stop());
  }, [attempts, index, statsReplay, clock]);

  return isAnalysed;
}
