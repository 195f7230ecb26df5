import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { inBatches } from '../../core/inBatches';
import { inTurns } from '../store/inTurns';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

const ATTEMPTS_PER_TURN = 10;

/** Whether to draw the history's tabs before they are opened. It turns true only while the tabs are on show. */
export function useTabsAhead(): boolean {
  const account = useAccount();
  const { clock } = useRuntime().services;
  const [isDue, setDue] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (isDue) return;
      return inTurns(clock, async turn => {
        await turn();
        await account.sync.start();
        const { history } = account.attempts.store.getState();
        if (history.length === 0) return;
        // Or Progress would replay what is left of the history in one go.
        for (const { length } of inBatches(history, ATTEMPTS_PER_TURN)) {
          await turn();
          account.statsReplay.advance(
            account.attempts.store.getState().history,
            account.index.store.getState().entries,
            length,
          );
        }
        await turn();
        startTransition(() => setDue(true));
      });
    }, [account, clock, isDue]),
  );
  return isDue;
}
