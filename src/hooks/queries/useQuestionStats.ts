import { useEffect } from 'react';
import { useStore } from 'zustand';
import { breakdownOf } from '../../../core/analysis/breakdown';
import type { QuestionStats } from '../../../core/analysis/questionStats';
import type { Cancel } from '../../services/deviceServices';
import { useAccount } from '../useAccount';
import { useRuntime } from '../useRuntime';
import { allLoaded, type LoadState } from './loadState';
import { useHistory } from './useAttempts';
import { useQuestionIndex } from './useQuestionIndex';

/** Few enough that a tap never waits for them. */
const ATTEMPTS_PER_SLICE = 10;

export function useQuestionStats(): LoadState & { stats: QuestionStats } {
  const attempts = useHistory();
  const questions = useQuestionIndex();
  return {
    stats: useAccount().statsReplay.statsOf(attempts.history, questions.index),
    ...allLoaded(attempts, questions),
  };
}

/** Goes through the history a slice at a time, so that no screen has to as it opens. */
export function useAnalysisAhead(): void {
  const account = useAccount();
  const { clock } = useRuntime().services;
  const history = useStore(account.attempts.store, state => state.history);
  const index = useStore(account.index.store, state => state.entries);

  useEffect(() => {
    let cancel: Cancel | undefined;
    function analyseFrom(first: number): void {
      if (first >= history.length || index.size === 0) return;
      cancel = clock.schedule(() => {
        const next = first + ATTEMPTS_PER_SLICE;
        history.slice(first, next).forEach(sat => breakdownOf(sat, index));
        account.statsReplay.advance(history, index, ATTEMPTS_PER_SLICE);
        analyseFrom(next);
      }, 0);
    }
    analyseFrom(0);
    return () => cancel?.();
  }, [account, clock, history, index]);
}
